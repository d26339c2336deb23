export const CREDIT_SECTIONS = ["data", "voice", "fonts", "libraries"] as const;

export type Credit = { name: string; license: string; notice: string };

export function getCredits(): Record<(typeof CREDIT_SECTIONS)[number], Credit[]> {
  return {
    ...require("@/assets/credits/sources.json"),
    libraries: require("@/assets/credits/libraries.json"),
  };
}
