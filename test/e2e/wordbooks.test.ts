import type { Page } from "playwright-core";
import { getButton } from "@/test/support/browser/locators";
import { setUpDevices } from "@/test/support/browser/set-up-devices";
import { SAMPLE_TEXTS, seedWordbook } from "@/test/support/seed-wordbooks";

const { openDevice } = setUpDevices();

async function getRowCenter(page: Page, headword: string) {
  const box = await getButton(page, `Reorder ${headword}`).boundingBox();
  if (!box) throw new Error(`The drag handle of "${headword}" is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test("acceptance check 1: a fresh install has no wordbooks", async () => {
  const { page } = await openDevice({ route: "/wordbooks" });

  expect(await page.getByText(/^No wordbooks/).textContent()).toBe(
    "No wordbooks yet — add words from study cards or the dictionary.",
  );
});

test("acceptance check 3: a word card adds its word to a new wordbook once", async () => {
  const { page, launchApp } = await openDevice({ route: "/study?scope=level&id=500-1&index=0" });
  await getButton(page, "Add to wordbook").click();
  await page.getByText("New wordbook").click();
  await page.getByLabel("Name", { exact: true }).fill("Weak");
  await getButton(page, "Create").click();
  await page.getByText("Added to Weak").waitFor();

  await getButton(page, "Add to wordbook").click();
  await page.getByText("Weak", { exact: true }).click();
  await page.getByText("Already in this wordbook").waitFor();

  await launchApp("/wordbooks");
  expect(await page.getByText(/^\d+ words?$/).textContent()).toBe("1 word");
});

test("acceptance check 6: a wordbook of 2 words blocks a multiple-choice test", async () => {
  const { page } = await openDevice({
    route: "/wordbooks",
    seed: (store) => seedWordbook(store, "Weak", SAMPLE_TEXTS.slice(0, 2)),
  });
  await page.getByText("Weak").click();
  await getButton(page, "Test").click();

  await page.getByText(/at least 3 words/).waitFor();
  expect(await page.getByRole("button", { name: /^Start/ }).isDisabled()).toBe(true);
});

test("a dragged entry keeps its new position after a restart", async () => {
  const { page, launchApp } = await openDevice({
    route: "/wordbooks",
    seed: (store) => seedWordbook(store, "Weak"),
  });
  await page.getByText("Weak").click();
  const start = await getRowCenter(page, "reimburse");
  const end = await getRowCenter(page, "itinerary");

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The list raises the row while it is dragged.
  await page.locator('[style*="z-index: 999"]').waitFor();
  await page.mouse.move(end.x, end.y + 10, { steps: 30 });
  await page.mouse.up();
  await page.locator('[style*="z-index: 999"]').waitFor({ state: "detached" });
  await page.getByText("reimburse", { exact: true }).click();
  await page.getByText("No. 3 of 4").waitFor();

  await launchApp(page.url());
  await page.getByText("warranty").waitFor();
  expect(
    await page.getByText(/^(reimburse|tentative|itinerary|warranty)$/).allTextContents(),
  ).toEqual(["tentative", "itinerary", "reimburse", "warranty"]);
});
