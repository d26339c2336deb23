import { useRouter, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SYNONYM_SET_COUNT } from "@/src/lib/content/synonyms";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";
import { selectLastSyncedAt, selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { AppText } from "../app-text";
import { Card } from "../card";
import type { IconName } from "../icon";
import { IconTile } from "../icon-tile";
import { Touchable } from "../touchable";

export function LibraryTiles() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useTimeFormat();
  const wordbookCount = useAppSelector((state) => selectWordbooks(state).length);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const sharingStatus =
    isSignedIn && lastSyncedAt
      ? t("home.tiles.synced", { time: formatRelativeTime(lastSyncedAt) })
      : t("home.tiles.studyTogether");

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <LibraryTile
          href="/synonyms"
          icon="approximately-equal"
          title={t("home.tiles.synonyms")}
          subtitle={t("synonyms.setCount", { count: SYNONYM_SET_COUNT })}
        />
        <LibraryTile
          href="/dictionary"
          icon="book-search-outline"
          title={t("home.tiles.dictionary")}
          subtitle={t("home.tiles.worksOffline")}
        />
      </View>
      <View style={styles.row}>
        <LibraryTile
          href="/wordbooks"
          icon="cards-outline"
          title={t("home.tiles.wordbooks")}
          subtitle={
            wordbookCount > 0
              ? t("home.tiles.wordbookCount", { count: wordbookCount })
              : t("home.tiles.noWordbooks")
          }
        />
        <LibraryTile
          href="/shared-storage"
          icon="account-multiple-outline"
          title={t("home.tiles.sharedStorage")}
          subtitle={sharingStatus}
        />
      </View>
    </View>
  );
}

type TileProps = { href: Href; icon: IconName; title: string; subtitle: string };

function LibraryTile({ href, icon, title, subtitle }: TileProps) {
  const router = useRouter();

  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.tile}>
      <Card style={styles.card}>
        <IconTile icon={icon} />
        <View>
          <AppText variant="label" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 12 },
  row: { flexDirection: "row", gap: 12 },
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 12, padding: 14, paddingRight: 6 },
});
