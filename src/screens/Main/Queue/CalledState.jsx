import colors, { withOpacity } from "@assets/colors";
import OfflineNotice from "@components/OfflineNotice";
import CallCountdown from "@components/queue/CallCountdown";
import CallMessage from "@components/queue/CallMessage";
import Centered from "./Centered";
import LeaveButton from "./LeaveButton";

const CalledState = ({ view: { queueEntry } }) => (
  <>
    <Centered>
      <CallCountdown queueEntry={queueEntry} haloColor={withOpacity(colors.success, 0.1)} />
    </Centered>
    <Centered>
      <CallMessage queueEntry={queueEntry} />
    </Centered>
    <OfflineNotice />
    <LeaveButton />
  </>
);

export default CalledState;
