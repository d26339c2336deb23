// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import { en } from "@/locales/en";
import { ja } from "@/locales/ja";
import type { Language } from "./language";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
