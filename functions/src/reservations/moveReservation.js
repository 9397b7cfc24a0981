import { idSchema } from "@khazri/domain/fieldSchemas";
import * as v from "valibot";
import { refreshShortfall } from "../bills/billLines.js";
import { getSettingsReference, parseSettings } from "../core/documents.js";
import { buildBill } from "./orderPricing.js";
import { changeReservation, listReservationReferences } from "./reservationStore.js";
import { assertActionAllowed, assertPartyFits } from "./ruleChecks.js";
import { getAvailabilityReference, reoccupyTable, vacateTable } from "./tableAvailability.js";
import { getTableReference, parseTable, readTableFields } from "./tables.js";

export const moveReservation = {
  access: "admin",
  schema: v.object({ reservationId: idSchema, tableId: idSchema }),
  listPrefetchReferences: listReservationReferences,
  handler: ({ reservationId, tableId }, context) =>
    changeReservation(context, reservationId, async (reservation, reader, batch) => {
      const { database } = context;
      assertActionAllowed("move", reservation, context);
      if (tableId === reservation.tableId) {
        return null;
      }
      const [settingsSnapshot, tableSnapshot, oldAvailability, newAvailability] =
        await reader.getAll(
          getSettingsReference(database),
          getTableReference(database, tableId),
          getAvailabilityReference(database, reservation),
          getAvailabilityReference(database, { ...reservation, tableId }),
        );
      const table = parseTable(tableSnapshot);
      const settings = parseSettings(settingsSnapshot);
      assertPartyFits({ guests: reservation.guests, table, settings });

      const tableFields = await readTableFields(database, table);
      reoccupyTable(batch, newAvailability, { ...reservation, ...tableFields });
      vacateTable(batch, oldAvailability, reservation);
      const orderLines = refreshShortfall(reservation.orderLines, table.minSpend);
      return { ...tableFields, ...buildBill({ ...reservation, orderLines }) };
    }),
};
