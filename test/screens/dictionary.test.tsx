import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { addRecentHeadword } from "@/src/lib/store/dictionary-slice";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { createWordbook } from "@/src/lib/store/wordbook-thunks";
import { createFakeDictionary } from "@/test/fakes/dictionary";
import { createFakeServices } from "@/test/fakes/services";
import { renderApp } from "@/test/support/render-app";
import { pressControl } from "@/test/support/screen-actions";

const realDictionary = createFakeDictionary();

async function typeQuery(query) {
  await fireEvent.changeText(await screen.findByLabelText("English or Japanese"), query);
}

function renderWithDictionary(queryRows) {
  const services = createFakeServices({ dictionary: { queryRows } });
  return renderApp({ route: "/dictionary", services });
}

test("does not open the dictionary at start-up", async () => {
  const queryRows = jest.fn();
  await renderApp({
    services: createFakeServices({ dictionary: { queryRows } }),
    seed: (store) => store.dispatch(updateSettings({ hasChosenTarget: true })),
  });
  await screen.findByRole("tab", { name: /Dictionary/ });

  expect(queryRows).not.toHaveBeenCalled();
});

test("hides the preloaded rows while the field is empty", async () => {
  await renderApp({ route: "/dictionary" });
  await screen.findByText("すべての", { includeHiddenElements: true });

  expect(screen.queryByText("すべての")).toBeNull();
});

test("replaces meanings with definitions when English-English is chosen", async () => {
  await renderApp({ route: "/dictionary" });
  await typeQuery("umbrella");
  await screen.findByText("傘");

  await userEvent.press(screen.getByRole("radio", { name: "English-English" }));

  expect(await screen.findByText("a lightweight handheld collapsible canopy")).toBeVisible();
  expect(screen.queryByText("傘")).toBeNull();
});

test("keeps the newer result when an older one arrives late", async () => {
  let releaseOldQuery;
  const oldQueryDelay = new Promise((resolve) => (releaseOldQuery = resolve));
  await renderWithDictionary(async (sql, parameters) => {
    if (parameters.includes("apple")) await oldQueryDelay;
    return realDictionary.queryRows(sql, parameters);
  });
  await typeQuery("umb");
  await typeQuery("apple");
  await typeQuery("umbrella");
  await screen.findByText("傘");

  await act(async () => releaseOldQuery());

  expect(screen.getByText("傘")).toBeVisible();
  expect(screen.queryByText("リンゴ")).toBeNull();
});

test("shows results when a failed search is retried", async () => {
  const queryRows = jest.fn(realDictionary.queryRows);
  await renderWithDictionary(queryRows);
  await screen.findByText("About 40,000 words, offline");
  queryRows.mockRejectedValueOnce(new Error("ENOSPC"));
  await typeQuery("umbrella");

  await pressControl("Retry");

  expect(await screen.findByText("傘")).toBeVisible();
});

test("offers the entry editor with the word that was not found", async () => {
  await renderApp({ route: "/dictionary" });
  await typeQuery("ｕｐｓｋｉｌｌ ");

  await pressControl("Add it manually");

  expect(await screen.findByDisplayValue("upskill")).toBeVisible();
});

test("offers the entry editor with a Japanese query as the meaning", async () => {
  await renderApp({ route: "/dictionary" });
  await typeQuery("学び直しの機会");

  await pressControl("Add it manually");

  expect(await screen.findByLabelText("Meaning")).toHaveDisplayValue("学び直しの機会");
});

test("lists an opened entry under recent searches after a restart", async () => {
  const { services } = await renderApp({ route: "/dictionary" });
  await typeQuery("went");
  await pressControl(/行く/);

  await screen.unmount();
  await renderApp({ route: "/dictionary", services });

  expect(await screen.findByText("go")).toBeVisible();
});

test("restores cleared recent searches on Undo", async () => {
  await renderApp({
    route: "/dictionary",
    seed: (store) => store.dispatch(addRecentHeadword("budget")),
  });
  await pressControl("Clear history");
  expect(screen.queryByText("budget")).toBeNull();

  await pressControl("Undo");

  expect(await screen.findByText("budget")).toBeVisible();
});

test("adds the chosen sense to a wordbook", async () => {
  let wordbookId;
  const { services } = await renderApp({
    route: "/dictionary/book",
    seed: async (store) => (wordbookId = await store.dispatch(createWordbook("Weak"))),
  });
  await userEvent.press(await screen.findByRole("radio", { name: "予約する" }));
  await pressControl("Add to wordbook");
  await pressControl(/Weak/);
  await screen.findByText(/Added/);

  await screen.unmount();
  await renderApp({ route: `/wordbook/${wordbookId}`, services });

  expect(await screen.findByText("予約する")).toBeVisible();
});

test("speaks a headword without narration in the device's English voice", async () => {
  const { services } = await renderApp({ route: "/dictionary/umbrella" });

  await pressControl("Play umbrella");

  expect(services.speech.utterances).toMatchObject([{ text: "umbrella", language: "en" }]);
});

test("opens the study card of a TOEIC word", async () => {
  const app = await renderApp({ route: "/dictionary/postpone" });

  await pressControl(/TOEIC word group/);

  expect(app.getPathname()).toBe("/study");
  expect(await screen.findByRole("heading", { name: "postpone" })).toBeVisible();
});

test("opens the synonym set of a synonym", async () => {
  const app = await renderApp({ route: "/dictionary/notify" });

  await pressControl(/言う・伝える/);

  expect(app.getPathname()).toBe("/synonyms/s001");
});
