import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Phone from "lucide-react-native/icons/phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatPhone } from "@khazri/domain/phone";
import Button from "@components/Button";
import Sheet from "@components/Sheet";
import StateMessage from "@components/StateMessage";
import useResource from "@hooks/useResource";
import { callPhone } from "@utils/externalLinks";
import { useWizard } from "../WizardContext";
import ClosedFrame from "./ClosedFrame";

/** Replaces the steps while the club has switched booking off. Dismissing it closes the wizard. */
const BlockedNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guard } = useWizard();
  const phone = useResource("venue").data?.phone;
  const [isVisible, setIsVisible] = useState(true);

  const closeWizard = () => {
    guard.allowLeaving();
    navigation.goBack();
  };

  return (
    <ClosedFrame glow>
      <Sheet
        isVisible={isVisible}
        title={t("wizard.blocked.title")}
        onClose={() => setIsVisible(false)}
        onHidden={isVisible ? undefined : closeWizard}
        footer={
          <>
            {Boolean(phone) && (
              <Button label={t("common.callClub")} icon={Phone} onPress={() => callPhone(phone)} />
            )}
            <Button
              label={t("wizard.blocked.dismiss")}
              variant="secondary"
              onPress={() => setIsVisible(false)}
            />
          </>
        }
      >
        <StateMessage
          icon={CalendarOff}
          title={phone && formatPhone(phone)}
          message={t("wizard.blocked.message")}
          style={styles.message}
        />
      </Sheet>
    </ClosedFrame>
  );
};

export default BlockedNotice;

const styles = StyleSheet.create({
  message: { paddingVertical: 0, paddingHorizontal: 0 },
});
