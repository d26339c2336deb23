import { appendNameSuffix } from "./names";

test("shortens a name to 40 characters without splitting one", () => {
  expect(appendNameSuffix("📕".repeat(40), "restored", "en")).toBe(`${"📕".repeat(29)} (restored)`);
});

test("uses the suffix of the app's language", () => {
  expect(appendNameSuffix("苦手", "recovery", "ja")).toBe("苦手（未送信の変更）");
});
