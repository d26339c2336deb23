export type FontWeight = "regular" | "semibold" | "bold";

export const FONT_FILES = {
  Inter_400Regular: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  Inter_600SemiBold: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  Inter_700Bold: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
  NotoSansJP_400Regular: require("@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf"),
  NotoSansJP_700Bold: require("@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf"),
  MaterialDesignIcons: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
};

type FontFamilies = Record<FontWeight, keyof typeof FONT_FILES>;

export const LATIN_FONTS: FontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const JAPANESE_FONTS: FontFamilies = {
  regular: "NotoSansJP_400Regular",
  semibold: "NotoSansJP_700Bold",
  bold: "NotoSansJP_700Bold",
};

/** Captures a run of CJK punctuation, kana, kanji or full-width forms. */
export const JAPANESE_RUN_PATTERN = /([\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]+)/;

type TextVariantStyle = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Caps the system text size. Large variants need less magnification to be legible. */
  maxScale: number;
};

export const TEXT_VARIANTS = {
  headword: { fontSize: 44, lineHeight: 54, weight: "bold", maxScale: 1.2 },
  display: { fontSize: 32, lineHeight: 44, weight: "bold", maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 33, weight: "bold", maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 28, weight: "bold", maxScale: 1.6 },
  lead: { fontSize: 17, lineHeight: 25, weight: "regular", maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 23, weight: "regular", maxScale: 2 },
  label: { fontSize: 16, lineHeight: 22, weight: "semibold", maxScale: 1.75 },
  detail: { fontSize: 14, lineHeight: 21, weight: "regular", maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 19, weight: "regular", maxScale: 2 },
  tag: { fontSize: 12, lineHeight: 17, weight: "semibold", maxScale: 1.5 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
