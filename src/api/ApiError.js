/** A dropped connection is reported as functions/internal, and a failed token fetch as unauthenticated. */
const UNREACHABLE_CODES = [
  "auth/network-request-failed",
  "deadline-exceeded",
  "functions/deadline-exceeded",
  "functions/internal",
  "functions/unauthenticated",
  "functions/unavailable",
  "unavailable",
];

/**
 * The one failure that services throw.
 * `kind` is "refused" (the server declined and wrote nothing), "unreachable" or "unexpected".
 */
export class ApiError extends Error {
  constructor({ kind, message, errorCode, detail, data }) {
    super(message);
    this.name = "ApiError";
    this.kind = kind;
    this.errorCode = errorCode;
    this.detail = detail;
    this.data = data;
    /** The request may have committed, so a retry must reuse its clientRequestId. */
    this.isOutcomeUnknown = kind !== "refused";
  }
}

export const toApiError = (error) => {
  if (error instanceof ApiError) {
    return error;
  }
  const { message, code, details } = error;
  if (details?.errorCode && details.errorCode !== "signInRequired") {
    return new ApiError({ kind: "refused", message, ...details });
  }
  const kind = UNREACHABLE_CODES.includes(code) ? "unreachable" : "unexpected";
  return new ApiError({ kind, message, errorCode: code });
};
