import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/lib/contexts/services-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import type { QuizSource } from "@/src/lib/quiz/quiz-types";
import { useAppStore } from "@/src/lib/store/hooks";
import { selectSettings } from "@/src/lib/store/settings-slice";
import {
  createReadingPlayer,
  type ReadingNotice,
  type ReadingPlayer,
  type ReadingState,
} from "./reading-player";
import { saveReadingIndex, selectReadingIndex } from "./reading-position";

/** Plays `source` from its saved position while the component is mounted. */
export function useReadingPlayer(source: QuizSource) {
  const { t } = useTranslation();
  const services = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const playerRef = useRef<ReadingPlayer>(undefined);
  const [state, setState] = useState<ReadingState>(() => ({
    index: selectReadingIndex(store.getState(), source),
    isPlaying: true,
  }));
  const showNotice = useEffectEvent((notice: ReadingNotice) =>
    showToast(t(`player.notices.${notice}`)),
  );

  useEffect(() => {
    const player = createReadingPlayer({
      services,
      title: source.title,
      items: source.items,
      initialIndex: selectReadingIndex(store.getState(), source),
      getSettings: () => selectSettings(store.getState()),
      onStateChange(newState) {
        setState(newState);
        store.dispatch(saveReadingIndex(source, newState.index));
      },
      onNotice: (notice) => showNotice(notice),
    });
    playerRef.current = player;
    void player.play();
    return player.close;
  }, [services, source, store]);

  return {
    ...state,
    togglePlayback: () =>
      void (state.isPlaying ? playerRef.current?.pause() : playerRef.current?.play()),
    skip: (step: number) => playerRef.current?.skip(step),
  };
}
