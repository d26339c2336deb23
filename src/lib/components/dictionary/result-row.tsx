import { Text } from "react-native";
import type {
  DictionaryEntry,
  DictionaryLanguage,
} from "@/src/lib/content/dictionary/dictionary-entry";
import { convertSenseToItem, findListedSense } from "@/src/lib/content/dictionary/entry-senses";
import { createSearchKey } from "@/src/lib/content/dictionary/search-key";
import { parseLevel } from "@/src/lib/content/words";
import { useColorStyles } from "@/src/lib/contexts/theme-context";
import { Badge } from "../badge";
import { useListCellStyle, type CellPosition } from "../list-cell";
import { ListRow } from "../list-row";
import { AddToWordbookButton } from "../wordbooks/add-to-wordbook-button";

type Props = CellPosition & {
  entry: DictionaryEntry;
  searchKey: string;
  language: DictionaryLanguage;
  onPress: (headword: string) => void;
};

export function ResultRow({ entry, searchKey, language, isFirst, isLast, onPress }: Props) {
  const cellStyle = useListCellStyle({ isFirst, isLast });
  const colorStyles = useColorStyles();
  const { headword, toeicWordId = "" } = entry;
  const sense = findListedSense(entry, language, searchKey);
  const level = parseLevel(toeicWordId);
  const prefixLength = createSearchKey(headword).startsWith(searchKey) ? searchKey.length : 0;

  return (
    <ListRow
      title={
        <>
          <Text style={colorStyles.text.primary}>{headword.slice(0, prefixLength)}</Text>
          {headword.slice(prefixLength)}
        </>
      }
      subtitle={sense?.text}
      subtitleLineCount={2}
      detail={level && <Badge label={String(level)} />}
      trailing={sense && <AddToWordbookButton item={convertSenseToItem(entry, sense)} />}
      onPress={() => onPress(headword)}
      style={cellStyle}
    />
  );
}
