import { createStore } from "@/src/lib/store/create-store";
import { loadStoredState } from "@/src/lib/store/load-stored-state";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { createFakeServer } from "@/test/fake-server/create-fake-server";
import { createFakeNetwork } from "@/test/fakes/network";
import { createFakeServices } from "@/test/fakes/services";
import { createFakeSystem } from "@/test/fakes/system";
import { renderApp } from "./render-app";

/** A device on a fake server. `store` is an earlier run of the app that `openApp` then starts. */
export async function createCloudApp() {
  const system = createFakeSystem();
  const server = createFakeServer({ getTime: system.getCurrentTime });
  const network = createFakeNetwork({ fetch: server.fetch });
  const services = createFakeServices({ system, network });
  const store = createStore(services);
  await store.dispatch(loadStoredState());
  await store.dispatch(updateSettings({ hasChosenTarget: true }));
  return { server, services, store, openApp: (route: string) => renderApp({ services, route }) };
}
