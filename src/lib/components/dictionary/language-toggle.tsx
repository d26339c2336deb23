import { useTranslation } from "react-i18next";
import { DICTIONARY_LANGUAGES } from "@/src/lib/content/dictionary/dictionary-entry";
import { selectDictionaryLanguage, setDictionaryLanguage } from "@/src/lib/store/dictionary-slice";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { SegmentedControl } from "../segmented-control";

export function LanguageToggle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectDictionaryLanguage);

  return (
    <SegmentedControl
      label={t("dictionary.languageLabel")}
      options={DICTIONARY_LANGUAGES.map((value) => ({
        value,
        label: t(`dictionary.languages.${value}`),
      }))}
      value={language}
      onChange={(value) => dispatch(setDictionaryLanguage(value))}
    />
  );
}
