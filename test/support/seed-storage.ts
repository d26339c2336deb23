import type { Services } from "@/src/lib/services/services";
import { createStore, type AppStore } from "@/src/lib/store/create-store";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { detectSystemLanguage } from "@/src/lib/store/settings-slice";
import type { FakeServices } from "@/test/fakes/services";

/** An earlier run of the app, which leaves its data in storage by dispatching real thunks. */
export type Seed<SeedServices = FakeServices> = (
  store: AppStore,
  services: SeedServices,
) => unknown;

export async function seedStorage<SeedServices extends Services>(
  services: SeedServices,
  seed: Seed<SeedServices>,
) {
  const store = createStore(services);
  store.dispatch(detectSystemLanguage());
  await store.dispatch(loadStoredState());
  await seed(store, services);
  // A read waits for every queued write.
  await store.dispatch((_dispatch, _getState, { persistence }) => persistence.listKeys(""));
}
