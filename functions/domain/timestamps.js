/** Returns document `fields` with each Firestore timestamp as epoch milliseconds. */
export const convertTimestamps = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, value?.toMillis?.() ?? value]),
  );
