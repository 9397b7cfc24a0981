import { useTranslation } from "react-i18next";
import colors, { withOpacity } from "@assets/colors";
import Button from "@components/Button";
import OfflineNotice from "@components/OfflineNotice";
import CallCountdown from "@components/queue/CallCountdown";
import CallMessage from "@components/queue/CallMessage";
import useConnection from "@hooks/useConnection";
import CenteredSection from "./CenteredSection";
import QueueLayout from "./QueueLayout";

const CalledState = ({ view: { queueEntry }, onLeave }) => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();

  return (
    <QueueLayout glow="success" isLive>
      <CenteredSection>
        <CallCountdown queueEntry={queueEntry} haloColor={withOpacity(colors.success, 0.1)} />
      </CenteredSection>
      <CenteredSection>
        <CallMessage queueEntry={queueEntry} />
      </CenteredSection>
      <OfflineNotice />
      <Button
        label={t("queue.leave.action")}
        variant="secondary"
        isDisabled={isOffline}
        onPress={onLeave}
      />
    </QueueLayout>
  );
};

export default CalledState;
