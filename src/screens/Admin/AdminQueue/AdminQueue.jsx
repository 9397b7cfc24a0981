import { useState } from "react";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { getBusinessDate } from "@khazri/domain/businessDate";
import { getQueueStatus } from "@khazri/domain/queueRules";
import AdminHeaderTag from "@components/admin/AdminHeaderTag";
import BottomBar from "@components/BottomBar";
import Button from "@components/Button";
import ListSkeleton from "@components/ListSkeleton";
import OfflineNotice from "@components/OfflineNotice";
import ResourceView from "@components/ResourceView";
import Screen from "@components/Screen";
import ScreenHeader from "@components/ScreenHeader";
import useConnection from "@hooks/useConnection";
import useNow from "@hooks/useNow";
import useResource from "@hooks/useResource";
import QueueList from "./QueueList";
import QueueWalkInSheet from "./QueueWalkInSheet";

const CLOCK_INTERVAL_MS = 5000;
const WALK_IN_QUEUE_STATUSES = ["notOpenYet", "open"];

const AdminQueue = () => {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const now = useNow(CLOCK_INTERVAL_MS);
  const businessDate = getBusinessDate(now);
  const entriesResource = useResource("nightQueueEntries", { businessDate });
  const waitingIdsResource = useResource("waitingEntryIds", { businessDate });
  const settingsResource = useResource("reservationSettings");
  const settings = settingsResource.data;
  const acceptsWalkIns =
    Boolean(settings) && WALK_IN_QUEUE_STATUSES.includes(getQueueStatus(settings, now));
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);

  const header = <ScreenHeader title={t("adminQueue.title")} right={<AdminHeaderTag />} />;

  const footer = (
    <BottomBar>
      {entriesResource.data && <OfflineNotice />}
      <Button
        icon={UserPlus}
        label={t("adminQueue.walkIn.title")}
        isDisabled={isOffline || !acceptsWalkIns}
        onPress={() => setIsAddingWalkIn(true)}
      />
    </BottomBar>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ResourceView
        resources={[entriesResource, waitingIdsResource, settingsResource]}
        skeleton={<ListSkeleton variant="card" rowCount={4} />}
      >
        {(entries, waitingEntryIds) => (
          <QueueList
            entries={entries}
            waitingEntryIds={waitingEntryIds}
            settings={settings}
            now={now}
          />
        )}
      </ResourceView>
      {settings && (
        <QueueWalkInSheet
          settings={settings}
          isVisible={isAddingWalkIn}
          onClose={() => setIsAddingWalkIn(false)}
        />
      )}
    </Screen>
  );
};

export default AdminQueue;
