/**
 * Wraps `storage`, which must hold a single key, so that it does not write the same value twice in
 * a row. redux-persist writes on every change of `resources`, also of those that are not cached.
 */
const skipRepeatedWrites = (storage) => {
  let lastWrite = null;

  const writeValue = async (key, value) => {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      lastWrite = null;
      throw error;
    }
  };

  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => {
      if (lastWrite?.value !== value) {
        lastWrite = { value, promise: writeValue(key, value) };
      }
      return lastWrite.promise;
    },
    removeItem: (key) => {
      lastWrite = null;
      return storage.removeItem(key);
    },
  };
};

export default skipRepeatedWrites;
