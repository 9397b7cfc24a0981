import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { getBusinessDate } from "@khazri/domain/businessDate";
import ResourceView from "@components/ResourceView";
import StateMessage from "@components/StateMessage";
import useConnection from "@hooks/useConnection";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import { selectHasOrphanedRequest } from "@redux/slices/bookingSlice";
import ClosedFrame from "./parts/ClosedFrame";
import WizardSkeleton from "./parts/WizardSkeleton";
import WizardFlow from "./WizardFlow";

const Wizard = ({ route: { params = {} } }) => {
  const { t } = useTranslation();
  const { retry, isReconnecting } = useConnection();
  const hasOrphanedRequest = useSelector(selectHasOrphanedRequest);
  const reservationId = params.sourceReservationId;
  // A new date at the noon rollover would reload the availability and discard the draft.
  const [firstDate] = useState(getBusinessDate(useNow()));

  const source = useResource(
    "reservation",
    { reservationId },
    { isEnabled: Boolean(reservationId) },
  );
  const clubResources = {
    settings: useResource("reservationSettings"),
    halls: useResource("halls"),
    features: useResource("mapFeatures"),
    tables: useResource("tables"),
    availability: useResource("upcomingAvailability", { firstDate }),
    menuItems: useResource("menuItems"),
    profile: useResource("profile"),
    cards: useResource("memberCards"),
  };
  const resources = [...Object.values(clubResources), ...(reservationId ? [source] : [])];

  if (hasOrphanedRequest) {
    return (
      <ClosedFrame>
        <StateMessage
          icon={Hourglass}
          title={t("wizard.recovery.pendingTitle")}
          message={t("wizard.recovery.pendingMessage")}
          actionLabel={t("common.retry")}
          isActionBusy={isReconnecting}
          onAction={retry}
        />
      </ClosedFrame>
    );
  }

  if (resources.some(({ status }) => status !== "ready")) {
    return (
      <ClosedFrame>
        <ResourceView
          resources={resources}
          skeleton={<WizardSkeleton />}
          offlineMessage={t("wizard.offline")}
        />
      </ClosedFrame>
    );
  }

  const club = Object.fromEntries(
    Object.entries(clubResources).map(([name, { data }]) => [name, data]),
  );
  return <WizardFlow club={club} params={params} source={source.data} />;
};

export default Wizard;
