import { convertArpabetToIpa } from "./convert-arpabet";

test.each([
  ["marks stress at syllable onsets", "AY0 T IH1 N ER0 EH2 R IY0", "aɪˈtɪnəˌrɛri"],
  ["omits the mark on a monosyllable", "K L ER1 K", "klɜrk"],
  ["keeps a legal onset cluster together", "IH0 K S P L EY1 N", "ɪkˈspleɪn"],
  ["splits an illegal onset cluster", "AH0 D V AY1 Z", "ədˈvaɪz"],
  ["demotes the first of two primary stresses", "OW1 V ER0 N AY1 T", "ˌoʊvərˈnaɪt"],
  ["omits secondary stress on a weak prefix", "IH2 N K R IY1 S", "ɪnˈkris"],
  ["omits secondary stress after the primary stress", "B AA1 R OW2", "ˈbɑroʊ"],
])("%s", (_, pronunciation, expected) => {
  expect(convertArpabetToIpa(pronunciation)).toBe(expected);
});
