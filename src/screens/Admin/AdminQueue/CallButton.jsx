import { callQueueEntry } from "@api/services/queueService";
import PartyActionButton from "@components/party/PartyActionButton";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

const CallButton = ({ queueEntryId, ...buttonProps }) => {
  const action = useServerAction(callQueueEntry);

  const callParty = async () => {
    const { errorMessage } = await action.run({ queueEntryId });
    if (errorMessage) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
  };

  return <PartyActionButton isBusy={action.isPending} onPress={callParty} {...buttonProps} />;
};

export default CallButton;
