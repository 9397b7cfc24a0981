import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { getAccessLevel, isRootUser } from "@khazri/domain/roles";
import Divider from "@components/Divider";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import Surface from "@components/Surface";
import useFormatters from "@hooks/useFormatters";
import routeNames from "@navigation/routeNames";
import { selectIsManager, selectUserId } from "@redux/selectors";
import AccessActions from "./AccessActions";

/** Returns why the signed-in admin cannot change the member's access, or null if they can. */
const getLockReason = (member, { isManager, ownUserId }) => {
  if (isRootUser(member)) {
    return "root";
  }
  if (!isManager) {
    return "restricted";
  }
  return member.id === ownUserId ? "ownAccount" : null;
};

const AccountSection = ({ member }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isManager = useSelector(selectIsManager);
  const ownUserId = useSelector(selectUserId);
  const lockReason = getLockReason(member, { isManager, ownUserId });

  return (
    <>
      <Surface isList>
        <ListRow title={t("members.username")} value={member.username ?? "—"} />
        <Divider />
        <ListRow title={t("members.role")} value={t(`members.roles.${getAccessLevel(member)}`)} />
        <Divider />
        <ListRow title={t("members.memberSince")} value={formatDate(member.createdAt)} />
      </Surface>
      {isManager && !isRootUser(member) && (
        <Surface isList>
          <ListRow
            icon={Pencil}
            title={t("members.editDetails")}
            onPress={() => navigation.push(routeNames.memberForm, { userId: member.id })}
          />
          {!lockReason && <AccessActions member={member} />}
        </Surface>
      )}
      {lockReason && (
        <Notice isBoxed icon={Lock} message={t(`members.lockReasons.${lockReason}`)} />
      )}
    </>
  );
};

export default AccountSection;
