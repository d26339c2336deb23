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
import type { Wordbook } from "@/src/lib/wordbooks/wordbook";
import { getServerTime } from "./device";

const NOTICE_PREFIX = "notice/";

/** The current account's notices, newest first. */
export const selectNotices = createSelector(
  [(state: RootState) => state.notices, selectAccountId],
  (notices, accountId) =>
    orderBy(
      Object.values(notices).filter((notice) => notice.accountId === accountId),
      ["createdAt"],
      ["desc"],
    ),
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

export function addNotice(wordbook: Wordbook, details: NoticeDetails): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const notice: Notice = {
      ...details,
      id: `${wordbook.id}/${getSubject(details)}`,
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
export function dismissAccessNotice(wordbookId: string) {
  return dismissNotice(`${wordbookId}/${getSubject({ type: "access_removed" })}`);
}

export function removeAccountNotices(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const notice of Object.values(getState().notices)) {
      if (notice.accountId === accountId) await dispatch(dismissNotice(notice.id));
    }
  };
}
