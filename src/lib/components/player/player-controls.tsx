import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { READING_RATES } from "@/src/lib/store/settings-slice";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { Touchable } from "../touchable";

type Props = {
  isPlaying: boolean;
  onToggle: () => void;
  onSkip: (step: number) => void;
};

export function PlayerControls({ isPlaying, onToggle, onSkip }: Props) {
  const { t } = useTranslation();
  const [isLooped, setIsLooped] = useSetting("isReadingLooped");
  const [rate, setRate] = useSetting("readingRate");
  const nextRate = READING_RATES.find((candidate) => candidate > rate) ?? READING_RATES[0];

  return (
    <View style={styles.controls}>
      <Touchable
        role="switch"
        aria-label={t("player.loop")}
        aria-checked={isLooped}
        onPress={() => setIsLooped(!isLooped)}
        style={styles.sideControl}
      >
        <Icon
          name={isLooped ? "repeat" : "repeat-off"}
          color={isLooped ? "primary" : "textSecondary"}
        />
      </Touchable>
      <IconButton
        icon="skip-previous"
        size={60}
        label={t("study.card.previous")}
        onPress={() => onSkip(-1)}
      />
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        size={72}
        color="onPrimary"
        background="primary"
        label={t(isPlaying ? "player.pause" : "player.play")}
        onPress={onToggle}
      />
      <IconButton
        icon="skip-next"
        size={60}
        label={t("study.card.next")}
        onPress={() => onSkip(1)}
      />
      <Touchable
        aria-label={t("player.speed", { rate })}
        onPress={() => setRate(nextRate)}
        style={styles.sideControl}
      >
        <AppText
          variant="detail"
          weight="bold"
          color={rate === 1 ? "textSecondary" : "primary"}
          maxFontSizeMultiplier={1}
        >
          {`${rate}×`}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  sideControl: { width: 48, height: 48, alignItems: "center", justifyContent: "center" },
});
