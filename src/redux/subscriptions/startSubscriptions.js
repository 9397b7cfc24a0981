import monitorConnection from "./monitorConnection";
import monitorSession from "./monitorSession";
import syncResources from "./syncResources";

/** Starts every listener of the app, once the cache is restored. Returns the stop function. */
const startSubscriptions = (store) => {
  const stopFunctions = [monitorSession(store), monitorConnection(store), syncResources(store)];
  return () => stopFunctions.forEach((stop) => stop());
};

export default startSubscriptions;
