import type { i18n } from "i18next";
import type { en } from "@/locales/en";

type Messages = typeof en;
type HelpTip = { title: string; body: string };

/** The key of one screen's tips: `<feature>.help.<screen>`. */
export type HelpKey = {
  [Feature in keyof Messages]: Messages[Feature] extends { help: infer Screens }
    ? `${Feature}.help.${keyof Screens & string}`
    : never;
}[keyof Messages];

export function getHelpTips(instance: i18n, helpKey: HelpKey): HelpTip[] {
  return instance.getResource(instance.language, "translation", helpKey);
}
