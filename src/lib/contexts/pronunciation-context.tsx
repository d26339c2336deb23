import { createContext, useCallback, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { useServices } from "./services-context";
import { useToast } from "./toast-context";
import { useRequiredContext } from "./use-required-context";

type Pronunciation = {
  /** Plays the narration clip where there is one, and otherwise uses the device's voice. */
  pronounceText: (text: string, clipPath?: string) => Promise<void>;
  stopPronunciation: () => void;
};

const PronunciationContext = createContext<Pronunciation | undefined>(undefined);

/** Belongs below `ToastProvider`. One provider serves the speaker buttons of every list row. */
export function PronunciationProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { audio, speech } = useServices();
  const showToast = useToast();
  const [voice] = useSetting("voice");

  const stopPronunciation = useCallback(() => {
    audio.stopClip();
    speech.stopSpeech();
  }, [audio, speech]);

  const pronounceText = useCallback(
    async (text: string, clipPath?: string) => {
      stopPronunciation();
      try {
        if (clipPath && voice === "narration") {
          await audio.playClip(clipPath, { rate: 1 });
        } else {
          await speech.speakText(text, { language: "en", rate: 1 });
        }
      } catch {
        showToast(t("common.audioFailed"));
      }
    },
    [audio, speech, voice, showToast, stopPronunciation, t],
  );

  return (
    <PronunciationContext value={{ pronounceText, stopPronunciation }}>
      {children}
    </PronunciationContext>
  );
}

export function usePronunciation(): Pronunciation {
  return useRequiredContext(PronunciationContext, "PronunciationContext");
}
