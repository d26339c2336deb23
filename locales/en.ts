import account from "./en/account.json";
import common from "./en/common.json";
import dictionary from "./en/dictionary.json";
import home from "./en/home.json";
import importExport from "./en/import-export.json";
import player from "./en/player.json";
import progress from "./en/progress.json";
import quiz from "./en/quiz.json";
import settings from "./en/settings.json";
import sharing from "./en/sharing.json";
import study from "./en/study.json";
import synonyms from "./en/synonyms.json";
import wordbooks from "./en/wordbooks.json";

export const en = {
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
