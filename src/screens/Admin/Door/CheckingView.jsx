import Screen from "@components/Screen";
import CheckingIndicator from "./CheckingIndicator";
import DoorHeader from "./DoorHeader";

const CheckingView = () => (
  <Screen header={<DoorHeader />} isScrollable={false}>
    <CheckingIndicator />
  </Screen>
);

export default CheckingView;
