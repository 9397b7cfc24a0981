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
    const releaseEffect = () => {
      if (holders.delete(releaseEffect) && holders.size === 0) {
        deactivate();
      }
    };
    holders.add(releaseEffect);
    return releaseEffect;
  };
};

export default shareActivation;
