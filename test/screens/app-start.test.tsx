import { screen, userEvent } from "@testing-library/react-native";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { createFakeServices } from "@/test/fakes/services";
import { renderApp } from "@/test/support/render-app";

test("explains a link that leads nowhere", async () => {
  await renderApp({ route: "/unknown" });

  expect(
    await screen.findByText("This page does not exist, or it has been removed."),
  ).toBeVisible();
});

test("starts in the language that an earlier run stored", async () => {
  await renderApp({
    route: "/unknown",
    seed: (store) => store.dispatch(updateSettings({ language: "ja" })),
  });

  expect(await screen.findByRole("button", { name: "ヘルプ" })).toBeVisible();
});

test("opens the linked screen when a failed storage read is retried", async () => {
  const services = createFakeServices();
  services.storage.failReads();
  await renderApp({ route: "/unknown", services });
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  services.storage.clearFailures();
  await userEvent.press(retryButton);

  expect(
    await screen.findByText("This page does not exist, or it has been removed."),
  ).toBeVisible();
});
