/** Returns "9:05". A started second counts as a whole one, so "0:00" means that time is up. */
const formatCountdown = (remainingMs) => {
  const seconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
};

export default formatCountdown;
