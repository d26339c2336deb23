import { useWindowDimensions } from "react-native";
import { TEXT_VARIANTS } from "@/src/lib/theme/typography";
import { AppText } from "./app-text";

/** The screen's and the card's margins on both sides. */
const HORIZONTAL_MARGINS = 72;
/** A generous average width of a bold Latin letter, relative to the font size. */
const LETTER_WIDTH_RATIO = 0.6;
const MIN_FONT_SIZE = 22;
const MAX_LINE_COUNT = 2;

/** The width of `text` in average letters, where "m" and "w" count as one and a half. */
function countLetterWidths(text: string) {
  return text.length + (text.match(/[mw]/gi)?.length ?? 0) / 2;
}

type Props = { headword: string; isSelectable?: boolean };

/** A large centered headword, reduced in size until its longest word fits on one line. */
export function HeadwordText({ headword, isSelectable }: Props) {
  const { width } = useWindowDimensions();
  const wordLengths = headword.split(" ").map((word) => countLetterWidths(word));
  const lineLength = Math.max(...wordLengths, countLetterWidths(headword) / MAX_LINE_COUNT);
  const fittingSize = (width - HORIZONTAL_MARGINS) / (lineLength * LETTER_WIDTH_RATIO);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(TEXT_VARIANTS.headword.fontSize, fittingSize));

  return (
    <AppText
      role="heading"
      variant="headword"
      maxFontSizeMultiplier={1}
      isCentered
      selectable={isSelectable}
      style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: fontSize * -0.02 }}
    >
      {headword}
    </AppText>
  );
}
