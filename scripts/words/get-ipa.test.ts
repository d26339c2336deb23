import { getIpa } from "./get-ipa";

test.each([
  ["estimate", "noun", "ˈɛstəmət"],
  ["estimate", "verb", "ˈɛstəˌmeɪt"],
  ["permit", "noun", "ˈpɜrmɪt"],
  ["permit", "verb", "pərˈmɪt"],
  ["on behalf of", "phrase", "ɑn bɪˈhæf əv"],
])("pronounces %s as a %s", (headword, pos, expected) => {
  expect(getIpa(headword, pos)).toBe(expected);
});

test("pronounces a word that is also a property of Object.prototype", () => {
  expect(getIpa("constructor", "noun")).toBe("kənˈstrʌktər");
});

test("names a word that has no pronunciation", () => {
  expect(() => getIpa("zzyzxly", "adverb")).toThrow('No pronunciation for word "zzyzxly"');
});
