import Check from "lucide-react-native/icons/check";
import LogIn from "lucide-react-native/icons/log-in";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import OfflineNotice from "@components/OfflineNotice";
import { isEntryCodeVisible } from "@components/reservation/statusAppearance";
import useConnection from "@hooks/useConnection";
import EditActionBar from "./EditActionBar";

const ICONS = { confirm: Check, checkIn: LogIn, bookAgain: RotateCw };

/** Shows `mainActions`, or `editActions` if there are none. Offline it shows neither. */
const DetailFooter = ({ status, mainActions, editActions, pendingAction, onAction }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();

  if (isOffline) {
    const message = isEntryCodeVisible(status) ? t("reservation.detail.offline") : undefined;
    return (
      <BottomBar isPlain>
        <OfflineNotice message={message} />
      </BottomBar>
    );
  }
  if (mainActions.length === 0) {
    return (
      <BottomBar>
        <EditActionBar actions={editActions} onAction={onAction} />
      </BottomBar>
    );
  }
  return (
    <BottomBar isPlain>
      <ButtonRow>
        {mainActions.map((action, index) => (
          <Button
            key={action}
            label={t(`reservation.actions.${action}`)}
            icon={mainActions.length === 1 ? ICONS[action] : undefined}
            variant={index === mainActions.length - 1 ? "primary" : "secondary"}
            isBusy={action === pendingAction}
            onPress={() => onAction(action)}
          />
        ))}
      </ButtonRow>
    </BottomBar>
  );
};

export default DetailFooter;
