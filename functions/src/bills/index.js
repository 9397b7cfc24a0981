export { adjustBill } from "./adjustBill.js";
export { completeBill } from "./completeBill.js";
export { addBillLine, addMinimumSpendShortfall, removeBillLine } from "./editBillLines.js";
