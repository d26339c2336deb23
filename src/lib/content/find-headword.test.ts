import { findHeadwordRange } from "./find-headword";

function findMatchedText(sentence: string, headword: string) {
  const range = findHeadwordRange(sentence, headword);
  return range && sentence.slice(range.start, range.end);
}

test("returns the range of the headword with an exclusive end", () => {
  expect(findHeadwordRange("The budget is tight.", "budget")).toEqual({ start: 4, end: 10 });
});

test("ignores case and surrounding spaces", () => {
  expect(findMatchedText("Refunds take a week.", " REFUND ")).toBe("Refunds");
});

test.each([
  ["tax", "Prices include all taxes.", "taxes"],
  ["postpone", "We are postponing the launch.", "postponing"],
  ["apply", "She applied for the job.", "applied"],
  ["submit", "He submitted the form.", "submitted"],
  ["undergo", "The hotel underwent repairs.", "underwent"],
  ["shelf", "The shelves are empty.", "shelves"],
  ["résumé", "We received ten résumés.", "résumés"],
  ["take place", "The event took place in May.", "took place"],
  ["on-site", "Parking is available on site.", "on site"],
  ["o'clock", "We open at nine o’clock.", "o’clock"],
])("finds %s in %j", (headword, sentence, expected) => {
  expect(findMatchedText(sentence, headword)).toBe(expected);
});

test("prefers the exact form to an earlier inflection", () => {
  expect(findMatchedText("Employers often employ interns.", "employ")).toBe("employ");
});

test("does not match inside another word", () => {
  expect(findHeadwordRange("The current parent company.", "rent")).toBeUndefined();
});

test("does not match a phrase across punctuation", () => {
  expect(findHeadwordRange("Come in, advance slowly.", "in advance")).toBeUndefined();
});

test("matches regular expression syntax literally", () => {
  expect(findMatchedText("She writes C++ at work.", "c++")).toBe("C++");
});

test("matches a Japanese headword", () => {
  expect(findMatchedText("来年の予算を決める。", "予算")).toBe("予算");
});

test.each(["", "  ", "(", ".*", "constructor"])("finds nothing for headword %j", (headword) => {
  expect(findHeadwordRange("The budget is tight.", headword)).toBeUndefined();
});
