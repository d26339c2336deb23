import { convertWordToItem } from "@/src/lib/content/study-item";
import { getLevelWords } from "@/src/lib/content/words";
import { createFakeAudio } from "@/test/fakes/audio";
import { createFakeServices } from "@/test/fakes/services";
import { createReadingPlayer } from "./reading-player";

const DEFAULT_SETTINGS = {
  voice: "narration",
  readingRepeatCount: 1,
  readingPauseSeconds: 2,
  readingRate: 1,
  isMeaningRead: false,
  isReadingLooped: false,
};
const NARRATED_ITEMS = getLevelWords(600).slice(0, 50).map(convertWordToItem);
const MANUAL_ITEM = {
  source: "manual",
  headword: "attend",
  meaning: "～に出席する",
  example: "Please attend.",
};

function createPlayer({ items, settings = {}, services = createFakeServices(), initialIndex = 0 }) {
  const states = [];
  const notices = [];
  const player = createReadingPlayer({
    services,
    title: "Weak",
    items,
    initialIndex,
    getSettings: () => ({ ...DEFAULT_SETTINGS, ...settings }),
    onStateChange: (state) => states.push(state),
    onNotice: (notice) => notices.push(notice),
  });
  const getClipPaths = () => services.audio.playedClips.map(({ clipPath }) => clipPath);
  return { ...services, player, notices, getClipPaths, getState: () => states.at(-1) };
}

/** A player whose first clip is playing and does not end by itself. */
async function startHeldPlayer() {
  const services = createFakeServices({ audio: createFakeAudio({ finishesImmediately: false }) });
  const context = createPlayer({ items: NARRATED_ITEMS, services });
  void context.player.play();
  await flushPromises();
  return context;
}

const flushPromises = () => new Promise(setImmediate);

afterEach(() => jest.useRealTimers());

test("plays 100 mixed entries to the end with JS timers frozen", async () => {
  jest.useFakeTimers();
  const items = NARRATED_ITEMS.flatMap((item) => [item, MANUAL_ITEM]);
  const { player, audio, speech, getState } = createPlayer({
    items,
    settings: { isMeaningRead: true },
  });

  await player.play();

  expect(audio.playedClips).toHaveLength(100);
  expect(speech.utterances).toHaveLength(200);
  expect(getState()).toEqual({ index: 0, isPlaying: false });
});

test("speaks the word and example in English and the meaning in Japanese without ～", async () => {
  const { player, speech } = createPlayer({
    items: [MANUAL_ITEM],
    settings: { isMeaningRead: true },
  });

  await player.play();

  expect(speech.utterances).toMatchObject([
    { text: "attend", language: "en" },
    { text: "に出席する", language: "ja" },
    { text: "Please attend.", language: "en" },
  ]);
});

test("repeats the word and its example", async () => {
  const { player, getClipPaths } = createPlayer({
    items: NARRATED_ITEMS.slice(0, 1),
    settings: { readingRepeatCount: 2 },
  });

  await player.play();

  expect(getClipPaths()).toEqual([
    "words/600-001.m4a",
    "sentences/600-001.m4a",
    "words/600-001.m4a",
    "sentences/600-001.m4a",
  ]);
});

test("waits the chosen pause after each entry", async () => {
  const { player, mediaSession } = createPlayer({
    items: [MANUAL_ITEM, MANUAL_ITEM],
    settings: { readingPauseSeconds: 5 },
  });

  await player.play();

  expect(mediaSession.session.waitDurations).toEqual([400, 5000, 400, 5000]);
});

test("plays at the chosen speed", async () => {
  const { player, speech } = createPlayer({
    items: [MANUAL_ITEM],
    settings: { readingRate: 1.25 },
  });

  await player.play();

  expect(speech.utterances.map(({ rate }) => rate)).toEqual([1.25, 1.25]);
});

test("a loop continues from the last entry to the first", async () => {
  const services = createFakeServices({ audio: createFakeAudio({ finishesImmediately: false }) });
  const items = NARRATED_ITEMS.slice(0, 2).map((item) => ({ ...item, example: undefined }));
  const { player, audio, getState } = createPlayer({
    items,
    services,
    initialIndex: 1,
    settings: { isReadingLooped: true },
  });
  void player.play();
  await flushPromises();

  audio.finishClip();
  await flushPromises();

  expect(getState()).toEqual({ index: 0, isPlaying: true });
});

test("reports and skips a failed clip", async () => {
  const { player, audio, notices, getClipPaths } = createPlayer({
    items: NARRATED_ITEMS.slice(0, 1),
  });
  audio.missingClipPaths.add("words/600-001.m4a");

  await player.play();

  expect(notices).toEqual(["soundFailed"]);
  expect(getClipPaths()).toEqual(["sentences/600-001.m4a"]);
});

test("reports a missing voice once", async () => {
  const { player, speech, notices } = createPlayer({
    items: NARRATED_ITEMS,
    settings: { isMeaningRead: true },
  });
  speech.voiceLanguages.delete("ja");

  await player.play();

  expect(notices).toEqual(["missingVoice.ja"]);
});

test("stops a loop in which every clip fails", async () => {
  const { player, audio, notices, getState } = createPlayer({
    items: NARRATED_ITEMS,
    settings: { isReadingLooped: true },
  });
  for (const item of NARRATED_ITEMS)
    audio.missingClipPaths.add(item.wordAudio).add(item.sentenceAudio);

  await player.play();

  expect(notices.at(-1)).toBe("nothingPlayable");
  expect(getState()).toEqual({ index: 4, isPlaying: false });
});

test("stops a loop that has no voice for any entry", async () => {
  const { player, speech, notices } = createPlayer({
    items: [MANUAL_ITEM, MANUAL_ITEM],
    settings: { isReadingLooped: true },
  });
  speech.voiceLanguages.clear();

  await player.play();

  expect(notices).toEqual(["missingVoice.en", "nothingPlayable"]);
});

test("a pause from the system stops the sound", async () => {
  const { mediaSession, audio, getState } = await startHeldPlayer();

  mediaSession.sendCommand("pause");
  await flushPromises();

  expect(audio.isPlaying()).toBe(false);
  expect(getState()).toEqual({ index: 0, isPlaying: false });
});

test("next on the lock screen plays and shows the following entry", async () => {
  const { mediaSession, getClipPaths } = await startHeldPlayer();

  mediaSession.sendCommand("next");
  await flushPromises();

  expect(getClipPaths()).toEqual(["words/600-001.m4a", "words/600-002.m4a"]);
  expect(mediaSession.session.title).toBe(NARRATED_ITEMS[1].headword);
});

test("closing before the session has opened releases it and plays nothing", async () => {
  const { player, mediaSession, getClipPaths } = createPlayer({ items: NARRATED_ITEMS });

  void player.play();
  player.close();
  await flushPromises();

  expect(mediaSession.session.isOpen).toBe(false);
  expect(getClipPaths()).toEqual([]);
});

test.each([
  ["opening the media session", "mediaSession", "openSession"],
  ["listing the voices", "speech", "hasVoice"],
])("plays on the next attempt after %s failed", async (_step, serviceName, methodName) => {
  const services = createFakeServices();
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error("Unavailable"));
  const { player, speech } = createPlayer({ items: [MANUAL_ITEM], services });
  await player.play();

  await player.play();

  expect(speech.utterances.map(({ text }) => text)).toEqual(["attend", "Please attend."]);
});
