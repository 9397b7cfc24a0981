import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectIsManager } from "@redux/selectors";
import ResourceView from "../ResourceView";
import Screen from "../Screen";
import ScreenHeader from "../ScreenHeader";
import StateMessage from "../StateMessage";

/**
 * Renders the screen `children(...data)` for a manager, once `resources` are ready. Until then, and
 * for a restricted admin, it renders a screen with `title` and the reason.
 */
const ManagerGate = ({ title, resources = [], skeleton, children }) => {
  const { t } = useTranslation();
  const isManager = useSelector(selectIsManager);

  if (isManager && resources.every(({ status }) => status === "ready")) {
    return children(...resources.map(({ data }) => data));
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isManager ? (
        <ResourceView resources={resources} skeleton={skeleton} />
      ) : (
        <StateMessage
          icon={Lock}
          tone="vip"
          title={t("club.managersOnly")}
          message={t("club.managersOnlyMessage")}
        />
      )}
    </Screen>
  );
};

export default ManagerGate;
