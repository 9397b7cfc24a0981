import Ban from "lucide-react-native/icons/ban";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useTranslation } from "react-i18next";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import useSheetState from "@hooks/useSheetState";
import DisableMemberSheet from "./DisableMemberSheet";
import ResetPasswordSheets from "./ResetPasswordSheets";
import RoleSheet from "./RoleSheet";

/** The rows that change who can sign in as `member`, and with what rights. */
const AccessActions = ({ member }) => {
  const { t } = useTranslation();
  const passwordSheet = useSheetState();
  const roleSheet = useSheetState();
  const disableSheet = useSheetState();

  return (
    <>
      <Divider />
      <ListRow
        icon={KeyRound}
        title={t("members.resetPassword")}
        onPress={() => passwordSheet.open(member)}
      />
      <Divider />
      <ListRow
        icon={ShieldCheck}
        title={t("members.changeRole")}
        onPress={() => roleSheet.open(member)}
      />
      <Divider />
      <ListRow
        icon={member.disabled ? UserRoundCheck : Ban}
        tone={member.disabled ? "success" : "danger"}
        title={member.disabled ? t("members.enable") : t("members.disable")}
        onPress={() => disableSheet.open(member)}
      />
      {passwordSheet.subject && <ResetPasswordSheets sheet={passwordSheet} />}
      {roleSheet.subject && <RoleSheet sheet={roleSheet} />}
      {disableSheet.subject && <DisableMemberSheet sheet={disableSheet} />}
    </>
  );
};

export default AccessActions;
