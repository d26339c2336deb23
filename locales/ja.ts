import account from "./ja/account.json";
import common from "./ja/common.json";
import dictionary from "./ja/dictionary.json";
import home from "./ja/home.json";
import importExport from "./ja/import-export.json";
import player from "./ja/player.json";
import progress from "./ja/progress.json";
import quiz from "./ja/quiz.json";
import settings from "./ja/settings.json";
import sharing from "./ja/sharing.json";
import study from "./ja/study.json";
import synonyms from "./ja/synonyms.json";
import wordbooks from "./ja/wordbooks.json";
import type { en } from "./en";

/** Japanese has no singular form, so it omits the English `_one` keys. */
type WithoutSingular<Messages> = Messages extends string | unknown[]
  ? Messages
  : {
      [Key in keyof Messages as Exclude<Key, `${string}_one`>]: WithoutSingular<Messages[Key]>;
    };

export const ja: WithoutSingular<typeof en> = {
  account,
  common,
  dictionary,
  home,
  importExport,
  player,
  progress,
  quiz,
  settings,
  sharing,
  study,
  synonyms,
  wordbooks,
};
