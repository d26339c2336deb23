import { randomUUID } from "node:crypto";
import type { Page } from "playwright-core";
import { createFakeNetwork } from "@/test/fakes/network";
import { createFakeServices } from "@/test/fakes/services";
import { createFakeSystem } from "@/test/fakes/system";
import { seedStorage, type Seed } from "@/test/support/seed-storage";

type SeedOptions = { apiUrl: string; language: string; currentTime?: number };

/** Runs `seed` on Node against the real API and copies what it stored into the page's origin. */
export async function seedBrowserStorage(page: Page, seed: Seed, options: SeedOptions) {
  const { apiUrl, language, currentTime = Date.now() } = options;
  const services = createFakeServices({
    network: createFakeNetwork({ apiUrl, fetch }),
    system: {
      ...createFakeSystem({ currentTime, languageCodes: [language] }),
      // Every run shares one database with other devices.
      createUuid: randomUUID,
    },
  });
  await seedStorage(services, seed);
  services.network.setConnected(false);

  // Any document of the origin gives access to its storage. This one does not start the app.
  await page.goto("/assets-static/images/icon.png");
  await page.evaluate(
    writeItems,
    JSON.stringify({
      items: [...services.storage.items],
      secureItems: [...services.secureStorage.items],
    }),
  );
}

/** Runs in the page and writes the layout of dev/stand-ins/storage.ts. */
function writeItems(json: string) {
  const { items, secureItems } = JSON.parse(json);
  for (const [key, value] of secureItems) localStorage.setItem(key, value);
  return new Promise((resolve, reject) => {
    const request = indexedDB.open("storage");
    request.addEventListener("upgradeneeded", () => {
      const objectStore = request.result.createObjectStore("items");
      for (const [key, value] of items) objectStore.put(value, key);
    });
    request.addEventListener("success", () => resolve(request.result.close()));
    request.addEventListener("error", () => reject(request.error));
  });
}
