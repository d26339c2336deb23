import { renderRouter } from "expo-router/testing-library";
import { AppProviders } from "@/src/lib/components/shell/app-providers";
import { createFakeServices, type FakeServices } from "@/test/fakes/services";
import { seedStorage, type Seed } from "./seed-storage";

type RenderOptions = { route?: string; services?: FakeServices; seed?: Seed };

/** Starts the app at `route` with its real routes and store. Turns Jest's fake timers on. */
export async function renderApp({
  route = "/",
  services = createFakeServices(),
  seed,
}: RenderOptions = {}) {
  if (seed) await seedStorage(services, seed);
  const result = await renderRouter("./src/app", {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return Object.assign(result, { services });
}
