import { configureStore } from "@reduxjs/toolkit";
import { createPersistence } from "@/src/lib/persistence/persistence";
import type { Services } from "@/src/lib/services/services";
import { rootReducer } from "./root-reducer";
import { setFailedKeys, setUnreadableKeys } from "./storage-slice";
import type { ThunkDependencies } from "./thunk";

export type AppStore = ReturnType<typeof createStore>;

/** Creates an empty store. It performs no I/O until `loadStoredState` is dispatched. */
export function createStore(services: Services) {
  const persistence = createPersistence(services.storage, {
    onFailedKeysChange: (keys) => void store.dispatch(setFailedKeys(keys)),
    onUnreadableKeysChange: (keys) => void store.dispatch(setUnreadableKeys(keys)),
  });
  const extraArgument: ThunkDependencies = { services, persistence };

  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    // The two development checks traverse every loaded entry on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
