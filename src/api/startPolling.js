/** Calls `fetchData` now and every `intervalMs`. Returns the function that stops it. */
const startPolling = (fetchData, intervalMs, { onData, onError }) => {
  let isStopped = false;
  const pollOnce = () =>
    fetchData().then(
      (data) => isStopped || onData(data),
      (error) => isStopped || onError(error),
    );
  pollOnce();
  const intervalId = setInterval(pollOnce, intervalMs);
  return () => {
    isStopped = true;
    clearInterval(intervalId);
  };
};

export default startPolling;
