import { useTranslation } from "react-i18next";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";

/** The wizard's screen while no step can be shown. */
const ClosedFrame = ({ glow, children }) => {
  const { t } = useTranslation();

  return (
    <Screen glow={glow} header={<ScreenHeader title={t("wizard.title")} leading="close" />}>
      {children}
    </Screen>
  );
};

export default ClosedFrame;
