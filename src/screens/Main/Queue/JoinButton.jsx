import { joinQueue } from "@api/services/queueService";
import Button from "@components/Button";
import useAdapters from "@hooks/useAdapters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

/** `maxGuestCount` caps `guestCount`, since the club can lower the limit at any time. */
const JoinButton = ({ guestCount, maxGuestCount, ...buttonProps }) => {
  const { haptics } = useAdapters();
  const joinAction = useServerAction(joinQueue);

  const handlePress = async () => {
    const { isSuccess, errorMessage } = await joinAction.run({
      guestCount: Math.min(guestCount, maxGuestCount),
    });
    if (isSuccess) {
      haptics.trigger("success");
    } else if (errorMessage) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
  };

  return <Button isBusy={joinAction.isPending} onPress={handlePress} {...buttonProps} />;
};

export default JoinButton;
