import { clamp, memoize } from "es-toolkit";
import { cacheSuccess } from "@/src/lib/cache-success";
import type { StudyItem } from "@/src/lib/content/study-item";
import type { MediaSession, RemoteCommand } from "@/src/lib/services/media-session";
import type { Services } from "@/src/lib/services/services";
import type { SpeechLanguage } from "@/src/lib/services/speech";
import { createReadingSteps, type ReadingSettings, type ReadingStep } from "./reading-steps";

const STEP_GAP_MS = 400;
/** Playback stops after this many consecutive entries in which every sound failed. */
const MAX_FAILED_ITEM_COUNT = 5;

export type ReadingState = { index: number; isPlaying: boolean };
export type ReadingNotice = "soundFailed" | "nothingPlayable" | `missingVoice.${SpeechLanguage}`;

/** "unvoiced": the device has no voice for any part of the entry. */
type ItemOutcome = "played" | "failed" | "unvoiced" | "interrupted";

type Options = {
  services: Pick<Services, "audio" | "speech" | "mediaSession">;
  title: string;
  items: StudyItem[];
  initialIndex: number;
  /** Read at the start of each entry. */
  getSettings: () => ReadingSettings;
  onStateChange: (state: ReadingState) => void;
  onNotice: (notice: ReadingNotice) => void;
};

export type ReadingPlayer = ReturnType<typeof createReadingPlayer>;

/** Reads `items` aloud. Only audio, speech and media session events drive it, never a JS timer. */
export function createReadingPlayer(options: Options) {
  const { services, title, items, getSettings, onStateChange, onNotice } = options;
  const { audio, speech } = services;
  let state: ReadingState = { index: options.initialIndex, isPlaying: false };
  let session: MediaSession | undefined;
  let isClosed = false;
  /** Identifies the current playback loop. A loop with an older number exits. */
  let currentRun = 0;

  const openSession = cacheSuccess(async () => {
    const openedSession = await services.mediaSession.openSession(handleCommand);
    if (isClosed) openedSession.close();
    else session = openedSession;
  });
  const getVoiceCheck = memoize((language: SpeechLanguage) =>
    cacheSuccess(async () => {
      const isAvailable = await speech.hasVoice(language);
      if (!isAvailable) onNotice(`missingVoice.${language}`);
      return isAvailable;
    }),
  );
  const hasVoice = (language: SpeechLanguage) => getVoiceCheck(language)();

  function updateState(changes: Partial<ReadingState>) {
    state = { ...state, ...changes };
    session?.setPlaying(state.isPlaying);
    session?.setMetadata({ title: items[state.index]?.headword ?? title, artist: title });
    onStateChange(state);
  }

  function stopRun() {
    currentRun += 1;
    audio.stopClip();
    speech.stopSpeech();
  }

  function playStep(step: ReadingStep, rate: number) {
    return "clipPath" in step
      ? audio.playClip(step.clipPath, { rate })
      : speech.speakText(step.text, { language: step.language, rate });
  }

  async function playItem(index: number, item: StudyItem, run: number): Promise<ItemOutcome> {
    const settings = getSettings();
    let outcome: ItemOutcome = "unvoiced";

    for (const step of createReadingSteps(item, settings)) {
      if ("language" in step && !(await hasVoice(step.language))) continue;
      if (outcome === "played") await session?.wait(STEP_GAP_MS);
      if (run !== currentRun) return "interrupted";
      if (index !== state.index) updateState({ index });
      try {
        if ((await playStep(step, settings.readingRate)) === "stopped") return "interrupted";
        outcome = "played";
      } catch {
        onNotice("soundFailed");
        if (outcome === "unvoiced") outcome = "failed";
      }
    }
    if (outcome === "played" && run === currentRun) {
      await session?.wait(Math.max(STEP_GAP_MS, settings.readingPauseSeconds * 1000));
    }
    return outcome;
  }

  /** Resolves to the index to resume from once `run` has ended by itself. */
  async function playItems(run: number): Promise<number> {
    let index = state.index;
    let playedCount = 0;
    // Both count the entries since the last one that played.
    let silentCount = 0;
    let failedCount = 0;

    for (let item = items[index]; item; item = items[index]) {
      const outcome = await playItem(index, item, run);
      if (outcome === "interrupted" || run !== currentRun) return state.index;

      if (outcome === "played") {
        playedCount += 1;
        silentCount = 0;
        failedCount = 0;
      } else {
        silentCount += 1;
        if (outcome === "failed") failedCount += 1;
      }
      if (failedCount >= MAX_FAILED_ITEM_COUNT || silentCount >= items.length) {
        throw new Error(`No sound played for ${silentCount} consecutive entries`);
      }
      index = getSettings().isReadingLooped ? (index + 1) % items.length : index + 1;
    }
    if (playedCount === 0) throw new Error("No sound played before the last entry");
    return 0;
  }

  async function startRun(index: number) {
    stopRun();
    const run = currentRun;
    updateState({ index, isPlaying: true });
    try {
      await openSession();
      if (run !== currentRun) return;
      updateState({});
      const resumeIndex = await playItems(run);
      if (run === currentRun) updateState({ index: resumeIndex, isPlaying: false });
    } catch {
      if (run !== currentRun) return;
      onNotice("nothingPlayable");
      pause();
    }
  }

  /** Resolves when playback has ended or paused. */
  function play() {
    return startRun(state.index);
  }

  function pause() {
    stopRun();
    updateState({ isPlaying: false });
  }

  function skip(step: number) {
    const index = getSettings().isReadingLooped
      ? (state.index + step + items.length) % items.length
      : clamp(state.index + step, 0, items.length - 1);
    if (state.isPlaying) void startRun(index);
    else updateState({ index });
  }

  function close() {
    stopRun();
    isClosed = true;
    session?.close();
    session = undefined;
  }

  function handleCommand(command: RemoteCommand) {
    if (command === "play") void play();
    else if (command === "pause") pause();
    else skip(command === "next" ? 1 : -1);
  }

  return { play, pause, skip, close };
}
