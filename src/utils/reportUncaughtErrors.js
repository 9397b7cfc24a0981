/** Reports errors thrown outside rendering, then lets React Native handle them. Returns the undo. */
const reportUncaughtErrors = (crashReporter) => {
  const { ErrorUtils } = globalThis;
  const defaultHandler = ErrorUtils?.getGlobalHandler();
  ErrorUtils?.setGlobalHandler((error, isFatal) => {
    crashReporter.report(error, { isFatal: Boolean(isFatal) });
    defaultHandler(error, isFatal);
  });
  return () => ErrorUtils?.setGlobalHandler(defaultHandler);
};

export default reportUncaughtErrors;
