import { act, screen, userEvent } from "@testing-library/react-native";
import { findGroup } from "@/src/lib/content/words";
import { updateSettings } from "@/src/lib/store/settings-slice";
import { createFakeAudio } from "@/test/fakes/audio";
import { createFakeServices } from "@/test/fakes/services";
import { renderApp } from "@/test/support/render-app";
import { pressControl } from "@/test/support/screen-actions";
import { seedStudyHistory } from "@/test/support/seed-study-history";

const CARD_ROUTE = "/study?scope=level&id=600-1";
const [firstWord, secondWord] = findGroup("600-1").words;

const seedSettings = (settings) => (store) => store.dispatch(updateSettings(settings));

describe("first launch", () => {
  test("opens the first card of the chosen target", async () => {
    await renderApp();

    await pressControl(/TOEIC 600/);

    expect(await screen.findByRole("heading", { name: firstWord.headword })).toBeVisible();
  });

  test("leaves Home behind the first card", async () => {
    await renderApp();
    await pressControl(/TOEIC 700/);

    await pressControl("Back");

    expect(await screen.findByText("Up next")).toBeVisible();
  });

  test("is not repeated when the stored settings are unreadable", async () => {
    await renderApp({ seed: (_store, { storage }) => storage.setItem("settings", "{") });

    expect(await screen.findByText("Up next")).toBeVisible();
    expect(screen.getByText("Some saved data could not be read")).toBeVisible();
  });
});

describe("home and levels", () => {
  test("Home offers the group in progress with the streak", async () => {
    await renderApp({ seed: seedStudyHistory });

    expect(await screen.findByText("600 – Group 3")).toBeVisible();
    expect(screen.getByText(/ · 6-day streak$/)).toBeVisible();
  });

  test("the level list switches to another level's groups", async () => {
    await renderApp({ route: "/levels/400" });

    await pressControl("800", "radio");

    expect(await screen.findByText("800 – Group 19")).toBeOnTheScreen();
  });

  test("an unknown level is reported as not found", async () => {
    await renderApp({ route: "/levels/900" });

    expect(await screen.findByText("Not found")).toBeVisible();
  });
});

describe("word cards", () => {
  test("auto-play narrates each card as it appears", async () => {
    const { services } = await renderApp({ route: CARD_ROUTE });

    await pressControl("Next word");

    expect(services.audio.playedClips).toMatchObject([
      { clipPath: "words/600-001.m4a" },
      { clipPath: "words/600-002.m4a" },
    ]);
  });

  test("the phone's voice replaces the narration when it is preferred", async () => {
    const { services } = await renderApp({
      route: CARD_ROUTE,
      seed: seedSettings({ voice: "device" }),
    });
    await screen.findByRole("heading", { name: firstWord.headword });

    expect(services.speech.utterances).toMatchObject([
      { text: firstWord.headword, language: "en" },
    ]);
    expect(services.audio.playedClips).toEqual([]);
  });

  test("a missing clip shows a toast", async () => {
    const services = createFakeServices();
    services.audio.missingClipPaths.add("sentences/600-001.m4a");
    await renderApp({ route: CARD_ROUTE, services });

    await pressControl("Play the example");

    expect(await screen.findByText("This audio could not be played.")).toBeOnTheScreen();
  });

  test("revealing a hidden meaning does not reveal the next card's", async () => {
    await renderApp({ route: CARD_ROUTE });
    await pressControl("Hide meanings");

    await pressControl("Show meaning");
    expect(screen.getByText(firstWord.meaningJa)).toBeVisible();
    await pressControl("Next word");

    expect(screen.queryByText(secondWord.meaningJa)).toBeNull();
  });

  test("the card after the last word leads to the test", async () => {
    await renderApp({ route: `${CARD_ROUTE}&index=19` });

    await pressControl("Next word");
    await pressControl("Take the test");

    expect(await screen.findByRole("heading", { name: "Test setup" })).toBeVisible();
  });
});

describe("settings", () => {
  test("changing the language translates the open screen", async () => {
    await renderApp({ route: "/settings" });

    await pressControl("日本語", "radio");

    expect(await screen.findByRole("heading", { name: "設定" })).toBeVisible();
  });

  test("a failed write is shown until Retry saves it", async () => {
    const { services } = await renderApp({ route: "/settings" });
    await screen.findByRole("heading", { name: "Settings" });
    services.storage.failWrites();
    await pressControl("Dark", "radio");
    await screen.findByText(/Your latest changes are not saved/);

    services.storage.clearFailures();
    await pressControl("Retry");
    await act(async () => {});

    expect(screen.queryByText(/Your latest changes are not saved/)).toBeNull();
    expect(JSON.parse(services.storage.items.get("settings")).theme).toBe("dark");
  });

  test("About says that ETS does not endorse the app", async () => {
    await renderApp({ route: "/about" });

    expect(await screen.findByText(/not endorsed or approved by ETS/)).toBeOnTheScreen();
  });
});

describe("synonyms", () => {
  test("a search leads to the set and its nuance notes", async () => {
    await renderApp({ route: "/synonyms" });

    await userEvent.paste(await screen.findByRole("searchbox"), "fare");
    await pressControl(/^料金・費用/);

    expect(await screen.findByText(/何に対して払うお金か/)).toBeVisible();
  });

  test("a synonym is spoken by the phone's voice", async () => {
    const { services } = await renderApp({ route: "/synonyms/s071" });

    await pressControl("Play fare");

    expect(services.speech.utterances).toMatchObject([{ text: "fare", language: "en" }]);
  });
});

describe("reading player", () => {
  const PLAYER_ROUTE = "/player?scope=level&id=600-1";
  const createHeldServices = () =>
    createFakeServices({ audio: createFakeAudio({ finishesImmediately: false }) });

  test("resumes at the same word with the same settings after a restart", async () => {
    const { services } = await renderApp({ route: PLAYER_ROUTE, services: createHeldServices() });
    await pressControl("Next word");
    await pressControl("Longer pause");
    await screen.unmount();

    await renderApp({ route: PLAYER_ROUTE, services });

    expect(await screen.findByText("2 / 20")).toBeVisible();
    expect(screen.getByText("3 s")).toBeVisible();
  });

  test("closing the screen stops the sound and releases the lock screen", async () => {
    const { services } = await renderApp({ route: PLAYER_ROUTE, services: createHeldServices() });

    await pressControl("Close");

    expect(services.audio.isPlaying()).toBe(false);
    expect(services.mediaSession.session.isOpen).toBe(false);
  });
});
