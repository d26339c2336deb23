import { createStore, type AppStore } from "@/src/lib/store/create-store";
import type { KeyValueStorage } from "@/src/lib/services/storage";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import type { AppThunk } from "@/src/lib/store/thunk";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { createFakeServices } from "@/test/fakes/services";
import { createFakeSystem } from "@/test/fakes/system";
import type { World } from "./world";

export type OpenEditor = { wordbook: Wordbook; entryId: string; baseVersion: number };

/** One run of the app, from launch to kill. */
export type AppProcess = {
  store: AppStore;
  isAlive: boolean;
  /** The process is killed instead of making the write that follows this many more. */
  remainingWriteCount: number;
  isStorageFull: boolean;
  /** The user is waiting for a local operation, or for one that needs the network. */
  awaitedOperation?: "local" | "network";
  editor?: OpenEditor;
};

/** A phone: storage and a clock that outlive its app process. */
export class SimulatedDevice {
  readonly items = new Map<string, string>();
  clockSkew = 0;
  process: AppProcess;

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {
    this.process = this.launchProcess();
  }

  getState() {
    return this.process.store.getState();
  }

  dispatch<Result>(thunk: AppThunk<Result>): Result {
    return this.process.store.dispatch(thunk);
  }

  restartProcess() {
    this.process.isAlive = false;
    this.process = this.launchProcess();
  }

  private launchProcess(): AppProcess {
    const { world } = this;
    const storage = this.createStorage(() => process);
    const store = createStore(
      createFakeServices({
        storage,
        secureStorage: {
          getItem: (key) => storage.getItem(`secure/${key}`),
          setItem: (key, value) => storage.setItem(`secure/${key}`, value),
          removeItem: (key) => storage.multiRemove([`secure/${key}`]),
        },
        system: {
          ...createFakeSystem(),
          getCurrentTime: () => world.time + this.clockSkew,
          createUuid: world.random.createUuid,
        },
        network: {
          apiUrl: "https://api.test",
          fetch: (url, init) => world.network.sendRequest(process, url, init),
          subscribeToConnectivity: () => () => {},
        },
      }),
    );
    const process: AppProcess = {
      store,
      isAlive: true,
      remainingWriteCount: Infinity,
      isStorageFull: false,
    };
    void store.dispatch(loadStoredState());
    return process;
  }

  /** Each key is a separate write. A killed process writes nothing more. */
  private createStorage(getProcess: () => AppProcess): KeyValueStorage {
    const { items } = this;

    async function writeItems(pairs: (readonly [string, string | undefined])[]) {
      const process = getProcess();
      if (process.isStorageFull) throw new Error("Storage is full");
      for (const [key, value] of pairs) {
        if (process.remainingWriteCount-- <= 0) process.isAlive = false;
        if (!process.isAlive) throw new Error("The process was killed");
        if (value === undefined) items.delete(key);
        else items.set(key, value);
      }
    }

    return {
      getAllKeys: async () => [...items.keys()],
      getItem: async (key) => items.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
      setItem: (key, value) => writeItems([[key, value]]),
      multiSet: writeItems,
      multiRemove: (keys) => writeItems(keys.map((key) => [key, undefined])),
    };
  }
}
