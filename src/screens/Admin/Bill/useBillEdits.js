import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { nanoid } from "@reduxjs/toolkit";
import * as billService from "@api/services/billService";
import useServerAction from "@hooks/useServerAction";
import { presentToast } from "@utils/toast";

/**
 * @typedef {object} BillEdit
 * @property {keyof billService} functionName
 * @property {object} [fields] The request's fields besides `reservationId`.
 * @property {string} [lineId] With `qtyChange`, lets that line show the edit before it is saved.
 * @property {number} [qtyChange]
 */

const sendEdit = ({ edit, ...request }) =>
  billService[edit.functionName]({ ...request, ...edit.fields });

/**
 * Queues edits and sends them in order, so that a tap during a request is not dropped. A refused
 * edit is reported and skipped. One with an unknown outcome holds the queue until `retry`.
 */
const useBillEdits = (reservationId) => {
  const action = useServerAction(sendEdit);
  const [pendingEdits, setPendingEdits] = useState([]);
  const [currentEdit] = pendingEdits;

  const sendCurrentEdit = async () => {
    const { isSuccess, error, errorMessage } = await action.run({
      reservationId,
      edit: currentEdit,
    });
    const isRefused = error?.kind === "refused";
    if (isRefused) {
      presentToast({ message: errorMessage, tone: "danger" });
    }
    if (isSuccess || isRefused) {
      setPendingEdits((edits) => edits.filter((edit) => edit !== currentEdit));
    }
  };

  const startSending = useEffectEvent(sendCurrentEdit);
  useEffect(() => {
    if (currentEdit) {
      startSending();
    }
  }, [currentEdit]);

  /** @param {BillEdit} edit Its `id` keeps two equal taps from sharing a clientRequestId. */
  const enqueue = useCallback((edit) => {
    const queuedEdit = { ...edit, id: nanoid() };
    setPendingEdits((edits) => [...edits, queuedEdit]);
  }, []);

  return {
    pendingEdits,
    isSaving: pendingEdits.length > 0,
    failureMessage: action.error?.isOutcomeUnknown ? action.errorMessage : undefined,
    enqueue,
    isQueued: (functionName) => pendingEdits.some((edit) => edit.functionName === functionName),
    retry: sendCurrentEdit,
  };
};

export default useBillEdits;
