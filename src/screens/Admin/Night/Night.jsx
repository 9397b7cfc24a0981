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
  const pendingCounts = usePendingCounts();

  // Tonight is stored as null, so that the list follows the business date at the rollover.
  const selectDate = (date) => setSelectedDate(date === tonight ? null : date);

  return (
    <Screen
      isScrollable={false}
      header={
        <NightHeader
          businessDate={businessDate}
          tonight={tonight}
          pendingCounts={pendingCounts}
          onSelect={selectDate}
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
                businessDate={businessDate}
                pendingCounts={pendingCounts}
                onSelect={selectDate}
              />
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
};

export default Night;
