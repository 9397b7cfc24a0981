/** A failure that the operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {
  /** @param {string[]} problems Printed under `message`, one per line. */
  constructor(message, problems = []) {
    super(message);
    this.name = "OperatorError";
    this.problems = problems;
  }
}
