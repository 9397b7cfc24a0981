/** A request that the server declines on purpose. Nothing has been written. */
export class Refusal extends Error {
  constructor({ errorCode, status, message, detail, data }) {
    super(message);
    this.name = "Refusal";
    this.errorCode = errorCode;
    this.status = status;
    this.detail = detail;
    this.data = data;
  }
}

/**
 * Turns a table of definitions into one Refusal factory per error code.
 * A definition maps its parameters to `{ status, message, detail: { az, en, ru }, data? }`.
 *
 * @example throw refusals.tableTaken({ tableLabel: "T12" });
 */
export const defineRefusals = (definitions) =>
  Object.fromEntries(
    Object.entries(definitions).map(([errorCode, describeRefusal]) => [
      errorCode,
      (parameters) => new Refusal({ errorCode, ...describeRefusal(parameters) }),
    ]),
  );
