import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/lib/components/icon-button";
import type { StudyItem } from "@/src/lib/content/study-item";
import { useAddToWordbook } from "@/src/lib/contexts/add-to-wordbook-context";

type Props = { item: StudyItem };

export function AddToWordbookButton({ item }: Props) {
  const { t } = useTranslation();
  const addToWordbook = useAddToWordbook();

  return (
    <IconButton
      icon="bookmark-plus-outline"
      label={t("common.addWordToWordbook", { word: item.headword })}
      color="primary"
      onPress={() => addToWordbook([item])}
    />
  );
}
