/** Calls `fetchData` now and every `intervalMs`. Returns the function that stops it. */
const startPolling = (fetchData, intervalMs, { onData, onError }) => {
  let isStopped = false;
  const poll = () =>
    fetchData().then(
      (data) => isStopped || onData(data),
      (error) => isStopped || onError(error),
    );
  poll();
  const intervalId = setInterval(poll, intervalMs);
  return () => {
    isStopped = true;
    clearInterval(intervalId);
  };
};

export default startPolling;
