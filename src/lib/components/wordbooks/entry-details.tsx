import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { ExampleText } from "@/src/lib/components/example-text";
import { useTimeFormat } from "@/src/lib/hooks/use-time-format";
import type { Entry, Wordbook } from "@/src/lib/wordbooks/wordbook";
import { useMemberNames } from "./use-member-names";

type Props = { wordbook: Wordbook; entry: Entry };

/** An entry's full text and, in a cloud wordbook, its authors. */
export function EntryDetails({ wordbook, entry }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { getMemberName } = useMemberNames(wordbook);

  return (
    <Card background="background">
      <AppText selectable variant="lead" weight="semibold">
        {entry.meaning}
      </AppText>
      {!!entry.example && (
        <ExampleText isSelectable example={entry.example} headword={entry.headword} />
      )}
      {!!entry.note && (
        <AppText selectable variant="detail" color="textSecondary">
          {entry.note}
        </AppText>
      )}
      {wordbook.cloud && (
        <View style={styles.authors}>
          <AppText variant="caption" color="textSecondary">
            {t("wordbooks.entry.addedByLine", {
              name: getMemberName(entry.createdBy, { isInSentence: true }),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t("wordbooks.entry.changedByLine", {
              name: getMemberName(entry.updatedBy, { isInSentence: true }),
              time: formatDateTime(entry.updatedAt),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  authors: { paddingTop: 4 },
});
