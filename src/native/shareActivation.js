/**
 * Reference-counts a device-wide effect, since two mounted screens can need it at once.
 *
 * @param {() => () => void} activate Starts the effect and returns the function that stops it.
 * @returns {() => () => void} Acquires the effect and returns an idempotent release function.
 */
const shareActivation = (activate) => {
  const holders = new Set();
  let deactivate;

  return () => {
    if (holders.size === 0) {
      deactivate = activate();
    }
    const release = () => {
      if (holders.delete(release) && holders.size === 0) {
        deactivate();
      }
    };
    holders.add(release);
    return release;
  };
};

export default shareActivation;
