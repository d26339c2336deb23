import { readFileSync } from "node:fs";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { findGroup } from "@/src/lib/content/words";
import { addEntries } from "@/src/lib/store/entry-thunks";
import { recordAnswer } from "@/src/lib/store/progress-thunks";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { createFakeServices } from "@/test/fakes/services";
import { renderApp } from "@/test/support/render-app";
import { pressControl } from "@/test/support/screen-actions";
import { seedStorage } from "@/test/support/seed-storage";
import { createGroupSource, takeTest } from "@/test/support/study-device";

const DAY_MS = 86_400_000;
const FEE = { source: "manual", headword: "fee", meaning: "料金" };

describe("Progress", () => {
  const group = findGroup("400-1");
  const missedWord = group.words[0].headword;

  function seedTwoDays(store, { system }) {
    store.dispatch(recordAnswer(FEE, true));
    system.advanceTime(DAY_MS);
    takeTest(store, createGroupSource(group), (headword) => headword === missedWord);
  }

  test("leads from its empty state to the target level", async () => {
    await renderApp({ route: "/progress" });
    await pressControl("Choose a group");

    expect(await screen.findByText("600 – Group 1")).toBeVisible();
  });

  test("shows the figures of the stored records", async () => {
    await renderApp({ route: "/progress", seed: seedTwoDays });

    expect(await screen.findByText("2-day streak")).toBeVisible();
    expect(screen.getByLabelText(/Answers: 21\. Accuracy: 95%/)).toBeVisible();
    expect(screen.getByRole("button", { name: /^TOEIC 400: \d+ of 360/ })).toBeVisible();
    expect(screen.getByText(/^19 of 20 · Today/)).toBeVisible();
  });

  test("ends the streak when the app returns after a day without an answer", async () => {
    const { services } = await renderApp({ route: "/progress", seed: seedTwoDays });
    await screen.findByText("2-day streak");

    services.system.advanceTime(2 * DAY_MS);
    await act(() => services.system.enterForeground());

    expect(screen.getByText("Start a streak")).toBeVisible();
  });

  test("adds a most-missed word to a wordbook", async () => {
    await renderApp({
      route: "/progress",
      async seed(store, services) {
        seedTwoDays(store, services);
        await store.dispatch(createWordbook("Weak"));
      },
    });
    await pressControl(`Add ${missedWord} to a wordbook`);
    await pressControl(/Weak/);

    expect(await screen.findByText(/^Added to .*Weak/)).toBeOnTheScreen();
  });
});

describe("Import and export", () => {
  async function renderWithWordbook(getRoute, entries = [FEE]) {
    const services = createFakeServices();
    let wordbookId;
    await seedStorage(services, async (store) => {
      wordbookId = await store.dispatch(createWordbook("Weak"));
      await store.dispatch(addEntries(wordbookId, entries));
    });
    return renderApp({ route: getRoute(wordbookId), services });
  }

  const getImportRoute = (wordbookId) => `/import?wordbookId=${wordbookId}`;

  async function pasteList(text) {
    await fireEvent.changeText(await screen.findByLabelText("Or paste your list"), text);
    await pressControl("Preview");
  }

  test("imports a file into a new wordbook named after it", async () => {
    const { services } = await renderApp({ route: "/import" });
    const bytes = readFileSync("test/fixtures/word-lists/excel_ja_cp932.csv");
    services.files.queuePickedFile("Part 7.csv", new Uint8Array(bytes));

    await pressControl("Choose a file");
    await pressControl("Import 7 words");
    await pressControl("Create");

    expect(await screen.findByRole("heading", { name: "Part 7" })).toBeVisible();
    expect(await screen.findByText("postpone")).toBeVisible();
  });

  test("refuses a file over 5 MB with its size", async () => {
    const { services } = await renderApp({ route: "/import" });
    services.files.queuePickedFile("all.csv", new Uint8Array(6 * 2 ** 20));

    await pressControl("Choose a file");

    expect(await screen.findByText(/^This list is 6 MB, and the limit is 5 MB/)).toBeVisible();
  });

  test("has nothing to import when the wordbook has every word", async () => {
    await renderWithWordbook(getImportRoute);
    await pasteList("Fee,手数料");

    expect(await screen.findByText("Already in this wordbook")).toBeVisible();
    expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
  });

  test("names the row and the reason of a refusal", async () => {
    await renderApp({ route: "/import" });
    await pasteList("tax,税\nfare,運賃\nbudget,");
    await userEvent.press(screen.getByRole("radio", { name: "Errors 1" }));

    expect(await screen.findByText("Meaning is empty")).toBeVisible();
    expect(screen.getByText("Row 3")).toBeVisible();
  });

  test("previews the list again when a column changes", async () => {
    await renderApp({ route: "/import" });
    await pasteList("tax,Part 5 で頻出,税");
    await pressControl(/^Column 3/);
    await userEvent.press(await screen.findByRole("radio", { name: /^Meaning/ }));

    expect(screen.getAllByText("税").length).toBeGreaterThan(1);
    expect(screen.getByRole("button", { name: /^Column 2/ })).toHaveTextContent(/Note/);
  });

  test("leaves out a first row that the user marks as a header", async () => {
    await renderApp({ route: "/import" });
    await pasteList("Eigo,やく\ntax,税");
    await userEvent.press(screen.getByRole("switch", { name: "First row is a header" }));

    expect(screen.getByRole("button", { name: "Import 1 word" })).toBeEnabled();
  });

  test("refuses an import past 2,000 entries with the numbers", async () => {
    const entries = Array.from({ length: 1999 }, (_, index) => ({ ...FEE, headword: `w${index}` }));
    await renderWithWordbook(getImportRoute, entries);
    await pasteList("tax,税\nfare,運賃");

    expect(await screen.findByText(/^This would make 2,001 words.* up to 2,000/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Too many words" })).toBeDisabled();
  });

  test("keeps the pasted text when the user goes back to change it", async () => {
    await renderApp({ route: "/import" });
    await pasteList("tax,税");
    await pressControl("Change the list");

    expect(screen.getByLabelText("Or paste your list")).toHaveDisplayValue("tax,税");
  });

  test("exports a wordbook through the share sheet", async () => {
    const { services } = await renderWithWordbook((wordbookId) => `/wordbook/${wordbookId}`);
    await pressControl("Menu");
    await pressControl(/Export as CSV/);

    expect(services.files.sharedFiles).toEqual([
      {
        name: "Weak.csv",
        mimeType: "text/csv",
        text: "\uFEFFheadword,meaning,example,note,source,sourceId\r\nfee,料金,,,manual,\r\n",
      },
    ]);
  });
});
