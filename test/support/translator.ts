import { createInstance } from "i18next";
import { en } from "@/locales/en";
import { ja } from "@/locales/ja";

/** Returns a function that translates the app's keys into `language` outside the app. */
export function createTranslator(language: "en" | "ja") {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    interpolation: { escapeValue: false },
  });
  return (key: string, values?: Record<string, unknown>) => {
    if (!instance.exists(key, values)) throw new Error(`Translation key "${key}" does not exist.`);
    return instance.t(key, { ...values, defaultValue: key }) as string;
  };
}
