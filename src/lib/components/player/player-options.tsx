import { range } from "es-toolkit";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSetting } from "@/src/lib/hooks/use-setting";
import {
  MAX_READING_PAUSE_SECONDS,
  MAX_READING_REPEAT_COUNT,
} from "@/src/lib/store/settings-slice";
import { AppText } from "../app-text";
import { IconButton } from "../icon-button";
import { ListCard } from "../list-cell";
import { SegmentedControl } from "../segmented-control";
import { SwitchRow } from "../switch-row";

const REPEAT_OPTIONS = range(1, MAX_READING_REPEAT_COUNT + 1).map((count) => ({
  value: count,
  label: String(count),
}));

export function PlayerOptions() {
  const { t } = useTranslation();
  const [repeatCount, setRepeatCount] = useSetting("readingRepeatCount");
  const [pauseSeconds, setPauseSeconds] = useSetting("readingPauseSeconds");
  const [isMeaningRead, setIsMeaningRead] = useSetting("isMeaningRead");

  return (
    <ListCard>
      <OptionRow label={t("player.repeat")}>
        <SegmentedControl
          label={t("player.repeat")}
          options={REPEAT_OPTIONS}
          value={repeatCount}
          onChange={setRepeatCount}
          style={styles.repeatControl}
        />
      </OptionRow>
      <OptionRow label={t("player.pauseBetween")}>
        <IconButton
          icon="minus"
          label={t("player.shorterPause")}
          color="primary"
          background="primaryContainer"
          isDisabled={pauseSeconds === 0}
          onPress={() => setPauseSeconds(pauseSeconds - 1)}
        />
        <AppText variant="label" maxFontSizeMultiplier={1.4} isCentered style={styles.seconds}>
          {t("player.seconds", { count: pauseSeconds })}
        </AppText>
        <IconButton
          icon="plus"
          label={t("player.longerPause")}
          color="primary"
          background="primaryContainer"
          isDisabled={pauseSeconds === MAX_READING_PAUSE_SECONDS}
          onPress={() => setPauseSeconds(pauseSeconds + 1)}
        />
      </OptionRow>
      <SwitchRow
        label={t("player.includeMeanings")}
        isOn={isMeaningRead}
        onChange={setIsMeaningRead}
      />
    </ListCard>
  );
}

function OptionRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.row}>
      <AppText maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 16, paddingVertical: 8 },
  label: { flex: 1, paddingRight: 4 },
  repeatControl: { width: 136 },
  seconds: { minWidth: 48 },
});
