import { createSelector } from "@reduxjs/toolkit";
import { orderBy } from "es-toolkit";
import {
  noticeAdded,
  noticeRemoved,
  noticeSchema,
  noticesLoaded,
  type Notice,
  type NoticeDetails,
} from "@/src/lib/store/notices-slice";
import type { RootState } from "@/src/lib/store/root-reducer";
import { selectAccountId } from "@/src/lib/store/session-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { selectWordbooks } from "@/src/lib/store/wordbook-selectors";
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { getServerTime } from "./device";

const NOTICE_PREFIX = "notice/";

/** The wordbook that a notice invites the user to open, if any. */
function getLinkedWordbookId(notice: Notice): string | undefined {
  if (notice.type === "changes_recovered") return notice.recoveryWordbookId;
  return notice.type === "access_removed" ? undefined : notice.wordbookId;
}

/** The current account's notices, newest first, without those whose wordbook is gone or hidden. */
export const selectNotices = createSelector(
  [(state: RootState) => state.notices, selectAccountId, selectWordbooks],
  (notices, accountId, wordbooks) => {
    const current = Object.values(notices).filter((notice) => {
      const linkedId = getLinkedWordbookId(notice);
      const isLinkValid = linkedId === undefined || wordbooks.some(({ id }) => id === linkedId);
      return notice.accountId === accountId && isLinkValid;
    });
    return orderBy(current, ["createdAt"], ["desc"]);
  },
);

export function loadNotices(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const notices = await persistence.readValuesWithPrefix(NOTICE_PREFIX, noticeSchema);
    dispatch(noticesLoaded([...notices.values()]));
  };
}

/** A notice replaces an earlier one on the same subject, so repeating a sync step adds none. */
function getSubject(details: NoticeDetails): string {
  if ("entryId" in details) return `${details.type}/${details.entryId}`;
  return details.type === "changes_recovered" ? `recovery/${details.reason}` : "access";
}

/** Two accounts can hold the same wordbook id on one device, one after the other. */
function getNoticeId(accountId: string | undefined, wordbookId: string, details: NoticeDetails) {
  return `${accountId ?? "local"}/${wordbookId}/${getSubject(details)}`;
}

export function addNotice(wordbook: Wordbook, details: NoticeDetails): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const notice: Notice = {
      ...details,
      id: getNoticeId(wordbook.accountId, wordbook.id, details),
      accountId: wordbook.accountId,
      wordbookId: wordbook.id,
      wordbookName: wordbook.name,
      createdAt: dispatch(getServerTime()),
    };
    dispatch(noticeAdded(notice));
    await persistence.writeValue(NOTICE_PREFIX + notice.id, notice);
  };
}

export function dismissNotice(noticeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (!getState().notices[noticeId]) return;
    dispatch(noticeRemoved(noticeId));
    await persistence.removeValue(NOTICE_PREFIX + noticeId);
  };
}

/** Removes the notice of lost access, once the user has access again. */
export function dismissAccessNotice({ accountId, id }: Wordbook) {
  return dismissNotice(getNoticeId(accountId, id, { type: "access_removed" }));
}

export function removeAccountNotices(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const notice of Object.values(getState().notices)) {
      if (notice.accountId === accountId) await dispatch(dismissNotice(notice.id));
    }
  };
}
