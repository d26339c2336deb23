import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { IconButton } from "@/src/lib/components/icon-button";
import { ListCell } from "@/src/lib/components/list-cell";
import { LIST_CONTENT_STYLE } from "@/src/lib/components/screen";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import { loadEntries } from "@/src/lib/store/wordbook-thunks";
import { selectNotices } from "@/src/lib/sync/notices";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { NoticeBanners } from "./notice-banners";
import { useSheetSelection } from "./use-sheet-selection";
import { WordbookMenu } from "./wordbook-menu";
import { WordbookRow } from "./wordbook-row";

type Props = { wordbooks: Wordbook[] };

export function WordbookList({ wordbooks }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const hasNotices = useAppSelector((state) => selectNotices(state).length > 0);
  const menu = useSheetSelection(wordbooks);

  /** Loads the entries first, so that the screen mounts once and without a spinner. */
  async function openWordbook(wordbookId: string) {
    await dispatch(loadEntries(wordbookId));
    router.navigate(`/wordbook/${wordbookId}`);
  }

  return (
    <>
      <FlatList
        data={wordbooks}
        keyExtractor={(wordbook) => wordbook.id}
        windowSize={3}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={hasNotices && styles.notices}>
            <NoticeBanners />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === wordbooks.length - 1}>
            <WordbookRow
              wordbook={item}
              trailing={
                <IconButton
                  icon="dots-vertical"
                  label={t("wordbooks.options", { name: item.name })}
                  color="textSecondary"
                  onPress={() => menu.openSheet(item)}
                />
              }
              // Reading storage while the finger is down shortens the wait after the release.
              onPressIn={() => dispatch(loadEntries(item.id))}
              onPress={() => openWordbook(item.id)}
              onLongPress={() => menu.openSheet(item)}
            />
          </ListCell>
        )}
      />
      {menu.item && (
        <WordbookMenu wordbook={menu.item} isOpen={menu.isOpen} onClose={menu.closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 12, paddingBottom: 12 },
});
