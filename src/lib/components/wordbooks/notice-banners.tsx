import { useRouter } from "expo-router";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { Banner } from "@/src/lib/components/banner";
import { useAppDispatch, useAppSelector } from "@/src/lib/store/hooks";
import type { Notice } from "@/src/lib/store/notices-slice";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import { dismissNotice, selectNotices } from "@/src/lib/sync/notices";

type Props = {
  /** Without it, the notices of every wordbook are shown. */
  wordbookId?: string;
};

export function NoticeBanners({ wordbookId }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const wordbooks = useAppSelector(selectWordbooks);

  function getAction(notice: Notice) {
    if ("recoveryWordbookId" in notice) {
      const wordbook = wordbooks.find(({ id }) => id === notice.recoveryWordbookId);
      const onPress = () => router.navigate(`/wordbook/${notice.recoveryWordbookId}`);
      return wordbook && { label: t("common.open"), onPress };
    }
    if ("entryId" in notice) {
      const wordbook = wordbooks.find(({ id }) => id === notice.wordbookId);
      const onPress = () =>
        router.navigate(`/wordbook/${notice.wordbookId}/history?entryId=${notice.entryId}`);
      return wordbook?.cloud && { label: t("wordbooks.history.title"), onPress };
    }
  }

  return notices
    .filter((notice) => wordbookId === undefined || notice.wordbookId === wordbookId)
    .map((notice) => (
      <Banner
        key={notice.id}
        tone="primary"
        message={getNoticeMessage(t, notice)}
        action={getAction(notice)}
        onDismiss={() => dispatch(dismissNotice(notice.id))}
      />
    ));
}

/** The appended sentences start with their own separator, because Japanese has none. */
function getNoticeMessage(t: TFunction, notice: Notice): string {
  const name = notice.wordbookName;
  if (notice.type === "changes_recovered") {
    return (
      t(`wordbooks.notice.reason.${notice.reason}`, { name }) +
      t("wordbooks.notice.recovered", { count: notice.entryCount })
    );
  }
  if (!("entryId" in notice)) return t(`wordbooks.notice.${notice.type}`, { name });

  const userName = notice.userName ?? t("wordbooks.notice.someone");
  const message = t(`wordbooks.notice.${notice.type}`, { name, userName, word: notice.headword });
  const count = notice.entryCount - 1;
  return count > 0 ? message + t("wordbooks.notice.more", { count }) : message;
}
