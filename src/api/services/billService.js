import callFunction from "../callFunction";

export const addBillLine = (request) => callFunction("addBillLine", request);
export const removeBillLine = (request) => callFunction("removeBillLine", request);
export const addMinimumSpendShortfall = (request) =>
  callFunction("addMinimumSpendShortfall", request);
export const adjustBill = (request) => callFunction("adjustBill", request);
export const completeBill = (request) => callFunction("completeBill", request);
