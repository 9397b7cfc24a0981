import { useState } from "react";
import { getBusinessDate } from "@khazri/domain/businessDate";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import NightBar from "./NightBar";
import NightHeader from "./NightHeader";
import NightList from "./NightList";
import NightSkeleton from "./NightSkeleton";
import OtherNightRequests from "./OtherNightRequests";
import usePendingCounts from "./usePendingCounts";

const Night = () => {
  const tonight = getBusinessDate(useNow());
  const [selectedDate, setSelectedDate] = useState(null);
  const businessDate = selectedDate ?? tonight;
  const reservationsResource = useResource("nightReservations", { businessDate });
  // The door falls back on tonight's list when offline, so it stays loaded on any date.
  useResource("nightReservations", { businessDate: tonight });
  const pendingCounts = usePendingCounts();

  return (
    <Screen
      isScrollable={false}
      header={
        <NightHeader
          businessDate={businessDate}
          tonight={tonight}
          pendingCounts={pendingCounts}
          onSelect={setSelectedDate}
        />
      }
      footer={<NightBar businessDate={businessDate} />}
    >
      <ResourceView resources={[reservationsResource]} skeleton={<NightSkeleton />}>
        {(reservations) => (
          <NightList
            key={businessDate}
            reservations={reservations}
            businessDate={businessDate}
            tonight={tonight}
            banner={
              <OtherNightRequests
                pendingCounts={pendingCounts.filter(([date]) => date !== businessDate)}
                onSelect={setSelectedDate}
              />
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
};

export default Night;
