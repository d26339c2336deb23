import { AVATAR_COLORS, DARK_PALETTE, LIGHT_PALETTE } from "./palette";

const TEXT_PAIRS = [
  ["text", "background"],
  ["text", "primaryContainer"],
  ["textSecondary", "background"],
  ["textSecondary", "surface"],
  ["textSecondary", "track"],
  ["primary", "background"],
  ["primary", "surface"],
  ["primary", "primaryContainer"],
  ["onPrimary", "primary"],
  ["success", "successContainer"],
  ["warning", "warningContainer"],
  ["error", "background"],
  ["error", "errorContainer"],
  ["onInverseSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
  ["onBrand", "brand"],
  ["onBrand", "brandContainer"],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("every text color of the %s palette has a contrast of 4.5", (_name, palette) => {
  const weakPairs = TEXT_PAIRS.filter(
    ([text, fill]) => getContrast(palette[text], palette[fill]) < 4.5,
  );
  expect(weakPairs).toEqual([]);
});

test("white initials have a contrast of 4.5 on every avatar color", () => {
  expect(AVATAR_COLORS.filter((color) => getContrast("#FFFFFF", color) < 4.5)).toEqual([]);
});
