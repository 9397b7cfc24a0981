import { useState } from "react";
import Armchair from "lucide-react-native/icons/armchair";
import Crown from "lucide-react-native/icons/crown";
import DoorOpen from "lucide-react-native/icons/door-open";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { admitQueueEntry } from "@api/services/queueService";
import Button from "@components/Button";
import Notice from "@components/Notice";
import RadioRow from "@components/RadioRow";
import ResourceView from "@components/ResourceView";
import SectionHeader from "@components/SectionHeader";
import ServerActionSheet from "@components/ServerActionSheet";
import useFormatters from "@hooks/useFormatters";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";
import useFittingTables from "./useFittingTables";

/** How many of the best-fitting tables are listed until staff ask for all. */
const INITIAL_TABLE_COUNT = 6;

const AdmitSheet = ({ entry, isVisible, onClose }) => {
  const { t } = useTranslation();
  const { formatPrice, translateField } = useFormatters();
  const action = useServerAction(admitQueueEntry);
  const tablesResource = useFittingTables(entry);
  const [selectedTable, setSelectedTable] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const admitParty = async () => {
    const { isSuccess } = await action.run({ queueEntryId: entry.id, tableId: selectedTable?.id });
    if (isSuccess) {
      onClose();
      presentToast({ message: t("adminQueue.admission.done", { name: entry.guestName }) });
    }
  };

  const renderTable = (table) => (
    <RadioRow
      key={table.id}
      icon={table.kind === "vip" ? Crown : Armchair}
      tone={table.kind === "vip" ? "vip" : undefined}
      title={`${table.label} · ${translateField(table.hall, "name")}`}
      subtitle={[
        t("floor.seatCount", { count: table.seats }),
        t("night.minimum", { amount: formatPrice(table.minSpend) }),
      ].join(" · ")}
      isSelected={table.id === selectedTable?.id}
      onPress={() => setSelectedTable(table)}
    />
  );

  const renderTables = (tables) =>
    isExpanded || tables.length <= INITIAL_TABLE_COUNT ? (
      tables.map(renderTable)
    ) : (
      <>
        {tables.slice(0, INITIAL_TABLE_COUNT).map(renderTable)}
        <Button
          variant="text"
          size="small"
          label={t("adminQueue.admission.showAllTables", { tableCount: tables.length })}
          onPress={() => setIsExpanded(true)}
        />
      </>
    );

  const resetSheet = () => {
    setSelectedTable(null);
    setIsExpanded(false);
  };

  return (
    <ServerActionSheet
      action={action}
      isVisible={isVisible}
      title={entry.guestName || t("night.unnamedGuest")}
      subtitle={t("common.guestCount", { count: entry.guestCount })}
      confirmLabel={
        selectedTable
          ? t("adminQueue.admission.confirmWithTable", { table: selectedTable.label })
          : t("adminQueue.admission.confirm")
      }
      onConfirm={admitParty}
      onClose={onClose}
      onHidden={resetSheet}
    >
      <View role="radiogroup">
        <RadioRow
          icon={DoorOpen}
          title={t("adminQueue.admission.noTable")}
          isSelected={!selectedTable}
          onPress={() => setSelectedTable(null)}
        />
        <SectionHeader variant="overline" title={t("adminQueue.admission.freeTables")} />
        <ResourceView resources={[tablesResource]} isCompact>
          {(tables) =>
            tables.length > 0 ? (
              renderTables(tables)
            ) : (
              <Notice message={t("adminQueue.admission.noFreeTable")} />
            )
          }
        </ResourceView>
      </View>
    </ServerActionSheet>
  );
};

export default AdmitSheet;
