import { getScorePercent, gradeAnswer } from "./grade-answer";

test.each([
  [" Budget ", "budget", "correct"],
  ["ｂｕｄｇｅｔ", "budget", "correct"],
  ["on  one’s　own", "on one's own", "correct"],
  ["on one's own", "on one’s own", "correct"],
  ["ceo", "CEO", "correct"],
  ["resume", "résumé", "correct"],
  ["bud\u200Bget\uFEFF", "budget", "correct"],
  ["in–house", "in-house", "correct"],
  ["budjet", "budget", "incorrect"],
  ["budgets", "budget", "incorrect"],
  ["ぶdげt", "budget", "wrong_keyboard"],
  ["ﾊﾞｼﾞｪｯﾄ", "budget", "wrong_keyboard"],
  ["よさん", "よさん", "correct"],
  [" \u200B", "budget", "empty"],
])("grades %j for %j as %s", (text, headword, grade) => {
  expect(gradeAnswer({ item: { headword }, choices: [] }, { kind: "text", text })).toBe(grade);
});

test.each([
  [17, 20, 85],
  [2, 3, 67],
  [0, 20, 0],
  [1, 2000, 1],
  [1999, 2000, 99],
  [20, 20, 100],
])("shows %i of %i as %i percent", (correct, total, percent) => {
  expect(getScorePercent({ correct, total })).toBe(percent);
});
