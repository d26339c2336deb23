import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { EntryText } from "@/protocol/entries";
import { createFakeServices } from "@/test/fakes/services";
import { renderApp } from "@/test/support/render-app";
import { seedStorage } from "@/test/support/seed-storage";
import { createNumberedTexts, SAMPLE_TEXTS, seedWordbook } from "@/test/support/seed-wordbooks";
import {
  fillField,
  getListedHeadwords,
  pressButton,
  pressRow,
} from "@/test/support/screen-actions";

const EMPTY_MESSAGE = "No wordbooks yet — add words from study cards or the dictionary.";

async function renderWithWordbook(
  getRoute: (id: string) => string,
  texts: EntryText[] = SAMPLE_TEXTS,
) {
  const services = createFakeServices();
  let wordbookId = "";
  await seedStorage(services, async (store) => {
    wordbookId = await seedWordbook(store, "Weak", texts);
  });
  await renderApp({ services, route: getRoute(wordbookId) });
  return { services, wordbookId };
}

async function openWordbook(texts?: EntryText[]) {
  const result = await renderWithWordbook((id) => `/wordbook/${id}`, texts);
  await screen.findByText("On this phone only");
  return result;
}

async function fillEntry(headword: string, meaning: string) {
  await fillField("Word", headword);
  await fillField("Meaning", meaning);
}

describe("My Wordbooks", () => {
  test("creates a wordbook with a trimmed name", async () => {
    await renderApp({ route: "/wordbooks" });
    await pressButton("New");
    await fillField("Name", "  Weak ");
    await pressButton("Create");

    expect(await screen.findByText("0 words")).toBeOnTheScreen();
    expect(screen.getByText("Weak")).toBeOnTheScreen();
  });

  test.each([
    ["blank", "  ", "Please fill this in."],
    ["41-character", "a".repeat(41), "Use 40 characters or fewer (now 41)."],
  ])("refuses a %s name", async (_kind, name, message) => {
    await renderApp({ route: "/wordbooks" });
    await pressButton("New");
    await fillField("Name", name);
    await pressButton("Create");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test("renames a wordbook after a long press", async () => {
    await renderWithWordbook(() => "/wordbooks");
    await fireEvent(await screen.findByText("Weak"), "longPress");
    await pressRow("Rename");
    await fillField("Name", "Part 5");
    await pressButton("Save");

    expect(await screen.findByLabelText("Options for Part 5")).toBeOnTheScreen();
  });

  test("deletes a wordbook after a confirmation", async () => {
    await renderWithWordbook(() => "/wordbooks");
    await pressButton("Options for Weak");
    await pressRow("Delete");
    await screen.findByText("Delete “Weak”?");
    await pressButton("Delete");

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe("wordbook detail", () => {
  test("mounts only the first rows of 2,000 entries", async () => {
    await openWordbook(createNumberedTexts(2000));

    expect(screen.getByText("2,000 words")).toBeOnTheScreen();
    expect(getListedHeadwords()).toHaveLength(10);
  });

  test.each([
    ["a full-width headword", "ＴＥＮＴ", ["tentative"]],
    ["a meaning", "保証", ["warranty"]],
    ["a note", "頻出", ["reimburse"]],
  ])("finds an entry by %s", async (_kind, query, headwords) => {
    await openWordbook();
    await pressButton("Search");
    await fillField("Word, meaning or note", query);

    expect(getListedHeadwords()).toEqual(headwords);
  });

  test("Study cards opens the first entry's card", async () => {
    await openWordbook();
    await pressButton("Study cards");

    expect(await screen.findByRole("heading", { name: "reimburse" })).toBeOnTheScreen();
  });

  test("Study from this word opens that entry's card", async () => {
    await openWordbook();
    await pressRow("itinerary");
    await pressRow("Study from this word");

    expect(await screen.findByText("3 / 4")).toBeOnTheScreen();
  });

  test("Read aloud speaks the first entry", async () => {
    const { services } = await openWordbook();
    await pressButton("Read aloud");

    await waitFor(() => expect(services.speech.utterances[0]?.text).toBe("reimburse"));
  });

  test("Test opens the setup for its words", async () => {
    await openWordbook();
    await pressButton("Test");

    expect(await screen.findByText(/^4 words · Not tested/)).toBeOnTheScreen();
  });

  test("Share shows the steps to share it", async () => {
    await openWordbook();
    await pressButton("Share");

    expect(await screen.findByText("1. Sign in")).toBeOnTheScreen();
  });

  test("Import words adds to this wordbook", async () => {
    await openWordbook();
    await pressButton("Menu");
    await pressRow("Import words");
    await fillField("Or paste your list", "fee,料金");
    await pressButton("Preview");
    await pressButton("Import 1 word");

    expect(await screen.findByText("5 words")).toBeOnTheScreen();
  });

  test("returns a deleted entry to its position on Undo", async () => {
    await openWordbook();
    await pressRow("tentative");
    await pressButton("Delete");
    await screen.findByText("3 words");
    await pressButton("Undo");
    await screen.findByText("4 words");

    expect(getListedHeadwords()).toEqual(["reimburse", "tentative", "itinerary", "warranty"]);
  });

  test("moves an entry without a gesture", async () => {
    await openWordbook();
    await pressRow("itinerary");
    await pressButton("Move to top");
    await screen.findByText("No. 1 of 4");
    await pressButton("Close");

    expect(getListedHeadwords()).toEqual(["itinerary", "reimburse", "tentative", "warranty"]);
  });

  test("opens the entries on Retry after a failed read", async () => {
    const { services } = await renderWithWordbook(() => "/wordbooks");
    await screen.findByText("Weak");
    services.storage.failReads();
    await pressRow("Weak");
    await screen.findByText("This wordbook could not be opened. Please try again.");
    services.storage.clearFailures();
    await pressButton("Retry");

    expect(await screen.findByText("reimburse")).toBeOnTheScreen();
  });
});

describe("entry editor", () => {
  test("shows an edit in the list", async () => {
    await openWordbook();
    await pressRow("tentative");
    await pressButton("Edit");
    await fillField("Meaning", "暫定的な");
    await pressButton("Save");

    expect(await screen.findByText("暫定的な")).toBeOnTheScreen();
  });

  test("confirms a save and stays open while its write is pending", async () => {
    const { services } = await renderWithWordbook((id) => `/entry?wordbookId=${id}`);
    await fillEntry("adjacent", "隣接した");
    jest.spyOn(services.storage, "multiSet").mockReturnValue(new Promise(() => {}));

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Saved" })).toBeOnTheScreen();
  });

  test("clears the form for the next word", async () => {
    await renderWithWordbook((id) => `/entry?wordbookId=${id}`);
    await fillEntry("adjacent", "隣接した");
    await pressButton("Save and add next");

    expect(await screen.findByText("Added to Weak")).toBeOnTheScreen();
    expect(screen.getByLabelText("Word")).toHaveDisplayValue("");
  });

  test.each([
    ["an empty meaning", "adjacent", " ", "Please fill this in."],
    ["a long word", "a".repeat(201), "意味", "Use 200 characters or fewer (now 201)."],
    ["a duplicate", " Tentative", "暫定的な", "Already in this wordbook"],
  ])("refuses %s and keeps the text", async (_kind, headword, meaning, message) => {
    await renderWithWordbook((id) => `/entry?wordbookId=${id}`);
    await fillEntry(headword, meaning);
    await pressButton("Save");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Word").props.value).toBe(headword);
  });

  test("refuses the 2,001st entry", async () => {
    await renderWithWordbook((id) => `/entry?wordbookId=${id}`, createNumberedTexts(2000));
    await fillEntry("adjacent", "隣接した");
    await pressButton("Save");

    expect(
      await screen.findByText("This wordbook is full. It can hold 2,000 words."),
    ).toBeOnTheScreen();
  });

  test("asks before discarding typed text", async () => {
    await openWordbook();
    await pressButton("Add a word");
    await fillField("Word", "adjacent");
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Word")).toHaveDisplayValue("adjacent");
  });

  test("asks for the wordbook when the link names none", async () => {
    await renderWithWordbook(() => "/entry?headword=adjacent");
    await fillField("Meaning", "隣接した");
    await pressButton("Save");
    await pressRow("Weak");

    expect(await screen.findByText("Added to Weak")).toBeOnTheScreen();
  });

  test("keeps the text when no wordbook is picked", async () => {
    await renderWithWordbook(() => "/entry?headword=adjacent");
    await fillField("Meaning", "隣接した");
    await pressButton("Save");
    await screen.findByText("New wordbook");
    await pressButton("Close");

    expect(await screen.findByRole("button", { name: "Save", disabled: false })).toBeOnTheScreen();
    expect(screen.getByLabelText("Meaning")).toHaveDisplayValue("隣接した");
  });
});
