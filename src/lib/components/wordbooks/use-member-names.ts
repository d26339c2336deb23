import { useTranslation } from "react-i18next";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectAccountId } from "@/src/lib/store/session-slice";
import { findMemberName, type Entry, type Wordbook } from "@/src/lib/wordbooks/wordbook";

/** Names the author of a change: "You", a display name or "A former member". */
export function useMemberNames({ cloud }: Wordbook) {
  const { t } = useTranslation();
  const accountId = useAppSelector(selectAccountId);

  function getMemberName(userId: string | undefined, { isInSentence = false } = {}): string {
    const suffix = isInSentence ? "InSentence" : "";
    if (userId !== undefined && userId === accountId) return t(`wordbooks.member.you${suffix}`);
    return findMemberName({ cloud }, userId) ?? t(`wordbooks.member.former${suffix}`);
  }

  /** Such as "edited by Ken". The user's own changes have none. */
  function getAttribution({ updatedBy, isEdited, hasConflict }: Entry) {
    if (!cloud || hasConflict || updatedBy === accountId) return undefined;
    const name = getMemberName(updatedBy, { isInSentence: true });
    return t(`wordbooks.entry.${isEdited ? "editedBy" : "addedBy"}`, { name });
  }

  return { accountId, getMemberName, getAttribution };
}
