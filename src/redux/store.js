import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import createOfflineCache from "./offlineCache";
import rootReducer from "./rootReducer";

/**
 * Creates the store and starts restoring the offline cache.
 * A thunk's third argument is `{ flushCache }`, which resolves once the state is on disk.
 */
export const createAppStore = () => {
  const store = configureStore({
    reducer: persistReducer(createOfflineCache(), rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { flushCache: () => persistor.flush() } },
        // These development checks walk every loaded document on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  return { store, persistor };
};
