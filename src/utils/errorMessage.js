/** Returns the text that the user sees for an ApiError: the server's own, if it gave one. */
export const getErrorMessage = (error, t) => {
  if (error.detail) {
    return error.detail;
  }
  return error.kind === "unreachable" ? t("common.unreachable") : t("common.unexpectedError");
};
