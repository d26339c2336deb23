import { useTranslation } from "react-i18next";
import type { StudyItem } from "@/src/lib/content/study-item";
import { usePronunciation } from "@/src/lib/contexts/pronunciation-context";
import { IconButton } from "./icon-button";

const VARIANT_PROPS = {
  plain: { color: "primary" },
  tonal: { color: "primary", background: "primaryContainer" },
  large: { color: "onPrimary", background: "primary", size: 60 },
} as const;

type Props = {
  item: Pick<StudyItem, "headword" | "example" | "wordAudio" | "sentenceAudio">;
  part?: "word" | "example";
  variant?: keyof typeof VARIANT_PROPS;
};

export function SpeakButton({ item, part = "word", variant = "plain" }: Props) {
  const { t } = useTranslation();
  const { pronounceText } = usePronunciation();

  return part === "word" ? (
    <IconButton
      icon="volume-high"
      label={t("common.playWord", { word: item.headword })}
      onPress={() => pronounceText(item.headword, item.wordAudio)}
      {...VARIANT_PROPS[variant]}
    />
  ) : (
    <IconButton
      icon="play"
      label={t("common.playExample")}
      onPress={() => pronounceText(item.example ?? "", item.sentenceAudio)}
      {...VARIANT_PROPS[variant]}
    />
  );
}
