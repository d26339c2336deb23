import { createI18n } from "@/src/lib/i18n/create-i18n";
import { getAdditionMessage } from "./wordbook-messages";

const { t } = createI18n("en");

test("counts several added words", () => {
  expect(getAdditionMessage(t, "Weak", ["added", "added"])).toBe("Added 2 words to Weak");
});

test("gives one reason when it applies to every word", () => {
  expect(getAdditionMessage(t, "Weak", ["duplicate", "duplicate"])).toBe(
    "Already in this wordbook",
  );
});

test("counts each outcome of a partial addition", () => {
  expect(getAdditionMessage(t, "Weak", ["duplicate", "added", "limit", "limit"])).toBe(
    "Added 1 word to Weak\n1 was already in this wordbook\n2 did not fit: the limit is 2,000 words",
  );
});
