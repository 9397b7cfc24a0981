/** Calls `onChange` now and whenever the result of `select` changes. Returns the stop function. */
const observeStore = (store, select, onChange) => {
  let currentValue = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      onChange(nextValue);
    }
  });
  onChange(currentValue);
  return unsubscribe;
};

export default observeStore;
