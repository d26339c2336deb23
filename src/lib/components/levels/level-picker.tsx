import { useTranslation } from "react-i18next";
import { LEVELS, type Level } from "@/src/lib/content/words";
import { SegmentedControl } from "../segmented-control";

const OPTIONS = LEVELS.map((level) => ({ value: level, label: String(level) }));

type Props = { level: Level; onChange: (level: Level) => void };

export function LevelPicker({ level, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("home.targetScore")}
      options={OPTIONS}
      value={level}
      onChange={onChange}
    />
  );
}
