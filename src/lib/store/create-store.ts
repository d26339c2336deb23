import { configureStore } from "@reduxjs/toolkit";
import { createLock } from "@/src/lib/persistence/lock";
import { createPersistence } from "@/src/lib/persistence/persistence";
import { createWordbookRepository } from "@/src/lib/persistence/wordbook-repository";
import type { Services } from "@/src/lib/services/services";
import { cloudApi } from "@/src/lib/sync/cloud-api";
import { createTaskCoalescer } from "@/src/lib/sync/task-coalescer";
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
  const extraArgument: ThunkDependencies = {
    services,
    persistence,
    wordbookRepository: createWordbookRepository(persistence),
    wordbookLock: createLock(),
    grantLock: createLock(),
    progressLock: createLock(),
    coalesceSync: createTaskCoalescer(),
    subscribeToState: (listener) => store.subscribe(listener),
  };

  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    // The two development checks traverse every loaded entry on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(cloudApi.middleware),
  });
  return store;
}
