import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/lib/contexts/services-context";
import { useToast } from "@/src/lib/contexts/toast-context";
import { useSetting } from "./use-setting";

/** Speaks English on request: the narration clip where there is one, otherwise the device's voice. */
export function usePronunciation() {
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

  return { pronounceText, stopPronunciation };
}
