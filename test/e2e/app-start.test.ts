import { updateSettings } from "@/src/lib/store/settings-slice";
import { setUpDevices } from "@/test/support/browser/set-up-devices";

const { openDevice } = setUpDevices();

test("starts without a network in the language that an earlier run stored", async () => {
  const { page } = await openDevice({
    route: "/unknown",
    isOffline: true,
    seed: (store) => store.dispatch(updateSettings({ language: "ja" })),
  });

  expect(await page.getByRole("button", { name: "ヘルプ" }).count()).toBe(1);
});
