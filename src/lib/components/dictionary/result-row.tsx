import type { DictionaryEntry } from "@/src/lib/content/dictionary/dictionary-entry";
import { convertSenseToItem, findListedSense } from "@/src/lib/content/dictionary/entry-senses";
import { createSearchKey } from "@/src/lib/content/dictionary/search-key";
import { parseLevel } from "@/src/lib/content/words";
import { selectDictionaryLanguage } from "@/src/lib/store/dictionary-slice";
import { useAppSelector } from "@/src/lib/store/hooks";
import { AppText } from "../app-text";
import { Badge } from "../badge";
import { useListCellStyle, type CellPosition } from "../list-cell";
import { ListRow } from "../list-row";
import { AddToWordbookButton } from "../wordbooks/add-to-wordbook-button";
import { useOpenEntry } from "./use-open-entry";

type Props = CellPosition & { entry: DictionaryEntry; searchKey: string };

export function ResultRow({ entry, searchKey, isFirst, isLast }: Props) {
  const cellStyle = useListCellStyle({ isFirst, isLast });
  const openEntry = useOpenEntry();
  const language = useAppSelector(selectDictionaryLanguage);
  const { headword, toeicWordId = "" } = entry;
  const sense = findListedSense(entry, language, searchKey);
  const level = parseLevel(toeicWordId);
  const prefixLength = createSearchKey(headword).startsWith(searchKey) ? searchKey.length : 0;

  return (
    <ListRow
      title={
        <>
          <AppText variant="label" color="primary">
            {headword.slice(0, prefixLength)}
          </AppText>
          {headword.slice(prefixLength)}
        </>
      }
      subtitle={sense?.text}
      subtitleLineCount={2}
      detail={level && <Badge label={String(level)} />}
      trailing={sense && <AddToWordbookButton item={convertSenseToItem(entry, sense)} />}
      onPress={() => openEntry(headword)}
      style={cellStyle}
    />
  );
}
