import { findHeadwordRange } from "@/src/lib/content/find-headword";
import type { TextVariant } from "@/src/lib/theme/typography";
import { AppText } from "./app-text";

type Props = {
  example: string;
  headword: string;
  variant?: TextVariant;
  isCentered?: boolean;
  /** Lets a long press copy the text. */
  isSelectable?: boolean;
};

/** An example sentence with its headword highlighted. */
export function ExampleText({ example, headword, variant, isCentered, isSelectable }: Props) {
  const range = findHeadwordRange(example, headword);

  return (
    <AppText variant={variant} isCentered={isCentered} selectable={isSelectable}>
      {example.slice(0, range?.start)}
      {range && (
        <AppText variant={variant} weight="semibold" color="primary">
          {example.slice(range.start, range.end)}
        </AppText>
      )}
      {range && example.slice(range.end)}
    </AppText>
  );
}
