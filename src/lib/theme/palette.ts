import type { Level } from "@/src/lib/content/words";

export const LIGHT_PALETTE = {
  background: "#EEEEF3",
  surface: "#FFFFFF",
  border: "#DDDCE5",
  /** The unfilled part of progress bars, rings, switches and segmented controls. */
  track: "#E2E1EA",
  divider: "#EEEEF3",
  text: "#17161F",
  textSecondary: "#63616F",
  primary: "#6D32F0",
  onPrimary: "#FFFFFF",
  primaryContainer: "#EBE3FF",
  success: "#0E7443",
  successContainer: "#DDF5E7",
  error: "#BE2239",
  errorContainer: "#FDE5E8",
  warning: "#8A5300",
  warningContainer: "#FFF0D1",
  /** For graphics only: it lacks the contrast of text on a light surface. */
  caution: "#E09A00",
  inverseSurface: "#26242F",
  onInverseSurface: "#F4F3F8",
  inversePrimary: "#C4AFFF",
  scrim: "#0000008C",
  brand: "#6D32F0",
  onBrand: "#FFFFFF",
  brandContainer: "#8250F2",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: "#0C0B10",
  surface: "#1B1A22",
  border: "#302F3A",
  track: "#302F3A",
  divider: "#0C0B10",
  text: "#ECEBF2",
  textSecondary: "#A3A1B0",
  primary: "#B195FF",
  onPrimary: "#1A0B45",
  primaryContainer: "#2C2250",
  success: "#5FD99A",
  successContainer: "#123324",
  error: "#FF8A99",
  errorContainer: "#3F1820",
  warning: "#FFC462",
  warningContainer: "#3A2A0C",
  caution: "#FFC462",
  inverseSurface: "#ECEBF2",
  onInverseSurface: "#17161F",
  inversePrimary: "#5B21DE",
  scrim: "#000000A6",
};

export type Tone = "neutral" | "primary" | "success" | "warning" | "error";

/** The foreground and background that badges, banners and icon tiles use for each tone. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "background" },
  primary: { foreground: "primary", background: "primaryContainer" },
  success: { foreground: "success", background: "successContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  error: { foreground: "error", background: "errorContainer" },
};

/** Follows the order of the TOEIC certificate colors, ending in the brand color. */
export const LEVEL_COLORS: Record<Level, string> = {
  400: "#E07A14",
  500: "#16A064",
  600: "#1B86DA",
  700: "#D9468F",
  800: "#8B5CF6",
};

/** Each has a contrast of at least 4.5:1 with white text. */
export const AVATAR_COLORS = [
  "#6D32F0",
  "#0E7443",
  "#B45309",
  "#1D6FB5",
  "#B8286F",
  "#0B7078",
  "#C2352B",
  "#4D7C0F",
  "#3F4CC4",
  "#9A2FB5",
  "#55606E",
];

export const ILLUSTRATION_COLORS = {
  backCard: "#B69BFF",
  middleCard: "#D9CBFF",
  frontCard: "#FFFFFF",
  headword: "#6D32F0",
  meaning: "#CDBBFA",
  ring: "#FFC04D",
};
