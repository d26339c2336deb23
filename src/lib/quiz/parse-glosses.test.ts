import { parseGlosses } from "./parse-glosses";

test.each(["、", ",", "，", ", ", ";", "；", "/", "／", "・", "｜", "。", "\n", " ", "　"])(
  "splits a meaning at %j",
  (separator) => {
    expect(parseGlosses(`買う${separator}料金`)).toEqual(["買う", "料金"]);
  },
);

test.each([
  ["～を購入する", ["購入"]],
  ["〜に従う、…を守る", ["従う", "守る"]],
  ["（商品、食料を）買う", ["買う"]],
  ["【動】買う", ["買う"]],
  ["①料金②運賃", ["料金", "運賃"]],
  ["1. 料金 2. 運賃", ["料金", "運賃"]],
  ["(1)料金(2)運賃", ["料金", "運賃"]],
  ["重要な", ["重要"]],
  ["ｺｽﾄ", ["コスト"]],
  ["Put off; delay an event", ["put off", "delay an event"]],
  ["（略語）", ["(略語)"]],
])("reads %j as %j", (meaning, glosses) => {
  expect(parseGlosses(meaning)).toEqual(glosses);
});
