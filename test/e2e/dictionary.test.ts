import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { setUpDevices } from "@/test/support/browser/set-up-devices";

const { openDevice } = setUpDevices();

test("acceptance check 4: searches English-English offline and adds a result to Weak", async () => {
  const { page } = await openDevice({
    route: "/dictionary",
    isOffline: true,
    seed: (store) => store.dispatch(createWordbook("Weak")),
  });
  const definition = "an unfortunate mishap; especially one causing damage or injury";

  await page.getByRole("radio", { name: "English-English" }).click();
  await page.getByRole("searchbox").fill("acc");
  await page.getByText(definition).waitFor();
  await page.getByRole("button", { name: "Add accident to a wordbook" }).click();
  await page.getByRole("button", { name: /Weak/ }).click();
  await page.getByText(/Added/).waitFor();
  await page.getByRole("tab", { name: "Wordbooks" }).click();
  await page.getByRole("button", { name: /^Weak/ }).click();

  const entryRow = page.getByRole("button", { name: /^accident/ });
  await page.getByRole("heading", { name: "Weak" }).waitFor();
  expect(await entryRow.textContent()).toContain(definition);
});

test("scrolling a search loads its remaining results", async () => {
  const { page } = await openDevice({ route: "/dictionary", height: 568 });
  await page.getByRole("searchbox").fill("con");
  await page.getByRole("button", { name: /^continue/ }).hover();

  await page.mouse.wheel(0, 5000);

  const footnote = page.getByText("Keep typing to narrow the results.");
  await footnote.waitFor({ state: "attached" });
  expect(await footnote.count()).toBe(1);
});
