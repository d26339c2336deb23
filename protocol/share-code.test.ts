import * as fc from "fast-check";

import { createShareCode, shareCodeSchema } from "./share-code";

test.each([
  "abcd2345",
  " ABCD 2345\n",
  "ABCD-2345",
  "ＡＢＣＤ－２３４５",
  "ａｂｃｄー２３４５",
  "ABCD\u30002345",
  "ABCD–2345",
])("reads %j as ABCD2345", (input) => {
  expect(shareCodeSchema.parse(input)).toBe("ABCD2345");
});

test.each([
  [" ", "required"],
  ["ABCD234", "invalid_share_code"],
  ["ABCD2340", "invalid_share_code"],
])("refuses %j as %s", (input, code) => {
  expect(shareCodeSchema.safeParse(input).error.issues).toMatchObject([{ message: code }]);
});

test("accepts every code that it creates", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 8, maxLength: 8 }), (integers) => {
      const remaining = [...integers];
      const code = createShareCode((upperBound) => remaining.pop() % upperBound);
      expect(shareCodeSchema.parse(code)).toBe(code);
    }),
    { seed: 1 },
  );
});
