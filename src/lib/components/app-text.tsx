import { mapValues } from "es-toolkit";
import { Children, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/theme/palette";
import {
  JAPANESE_FONTS,
  JAPANESE_RUN_PATTERN,
  LATIN_FONTS,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from "@/src/lib/theme/typography";

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = "body",
  weight = TEXT_VARIANTS[variant].weight,
  color = "text",
  isCentered,
  style,
  children,
  ...textProps
}: Props) {
  const colorStyles = useColorStyles();
  const isJapanese = typeof children === "string" && isJapaneseRun(children);

  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        variantStyles[variant],
        (isJapanese ? japaneseFontStyles : latinFontStyles)[weight],
        colorStyles.text[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {isJapanese ? children : Children.map(children, (child) => applyJapaneseFont(child, weight))}
    </Text>
  );
}

/** A text that is one Japanese run needs no nested `Text`. */
function isJapaneseRun(text: string): boolean {
  return JAPANESE_RUN_PATTERN.exec(text)?.[0] === text;
}

/** The system's fallback font can draw kanji in Chinese shapes, so Japanese runs name their own. */
function applyJapaneseFont(child: ReactNode, weight: FontWeight): ReactNode {
  if (typeof child !== "string" || !JAPANESE_RUN_PATTERN.test(child)) return child;

  return child.split(JAPANESE_RUN_PATTERN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={japaneseFontStyles[weight]}>
        {run}
      </Text>
    ),
  );
}

const variantStyles = StyleSheet.create(
  mapValues(TEXT_VARIANTS, ({ fontSize, lineHeight }) => ({
    fontSize,
    lineHeight,
    includeFontPadding: false,
  })),
);
const latinFontStyles = StyleSheet.create(mapValues(LATIN_FONTS, (fontFamily) => ({ fontFamily })));
const japaneseFontStyles = StyleSheet.create(
  mapValues(JAPANESE_FONTS, (fontFamily) => ({ fontFamily })),
);
const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
