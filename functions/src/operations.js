export * from "./accounts/index.js";
export * from "./bills/index.js";
export * from "./cards/index.js";
export * from "./club/index.js";
export * from "./door/index.js";
export * from "./members/index.js";
export * from "./queue/index.js";
export * from "./reservations/index.js";
