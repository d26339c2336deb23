import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/src/lib/components/icon-tile";
import { LevelPicker } from "@/src/lib/components/levels/level-picker";
import { ListCard } from "@/src/lib/components/list-cell";
import { ListRow } from "@/src/lib/components/list-row";
import { RadioRow } from "@/src/lib/components/radio-row";
import { Screen } from "@/src/lib/components/screen";
import { Section } from "@/src/lib/components/section";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { SwitchRow } from "@/src/lib/components/switch-row";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { selectSettings, updateSettings, type Settings } from "@/src/lib/store/settings-slice";

const LANGUAGE_OPTIONS = ["system", "ja", "en"] as const;
const THEME_OPTIONS = ["system", "light", "dark"] as const;
const VOICE_OPTIONS = ["narration", "device"] as const;

export default function SettingsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const changeSettings = (changes: Partial<Settings>) => dispatch(updateSettings(changes));

  return (
    <Screen title={t("settings.title")} helpKey="settings.help.settings">
      <Section title={t("home.targetScore")}>
        <LevelPicker
          level={settings.targetLevel}
          onChange={(targetLevel) => changeSettings({ targetLevel, lastStudiedGroupId: undefined })}
        />
      </Section>
      <Section title={t("settings.language")}>
        <SegmentedControl
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
        />
      </Section>
      <Section title={t("settings.theme")}>
        <SegmentedControl
          label={t("settings.theme")}
          options={THEME_OPTIONS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </Section>
      <Section title={t("settings.voice")}>
        <ListCard>
          {VOICE_OPTIONS.map((voice) => (
            <RadioRow
              key={voice}
              title={t(`settings.voices.${voice}.title`)}
              subtitle={t(`settings.voices.${voice}.description`)}
              isSelected={settings.voice === voice}
              onSelect={() => changeSettings({ voice })}
            />
          ))}
          <SwitchRow
            label={t("study.card.autoPlay")}
            description={t("settings.autoPlayHint")}
            isOn={settings.isAutoPlayEnabled}
            onChange={(isAutoPlayEnabled) => changeSettings({ isAutoPlayEnabled })}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          title={t("settings.about.title")}
          leading={<IconTile icon="information-outline" size={36} />}
          hasChevron
          onPress={() => router.navigate("/about")}
        />
      </ListCard>
    </Screen>
  );
}
