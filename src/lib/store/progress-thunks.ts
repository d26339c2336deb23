import { difference } from "es-toolkit";

import {
  createEmptyProgress,
  mergeProgress,
  type Progress,
  type TestRecord,
} from "@/protocol/progress";
import type { StudyItem } from "@/src/lib/content/study-item";
import { incrementDayCounter } from "@/src/lib/progress/activity";
import { createProgressStorage } from "@/src/lib/progress/progress-storage";
import { getWordId } from "@/src/lib/quiz/normalize-text";
import { scheduleReview } from "@/src/lib/quiz/schedule-review";
import { progressCleared, progressLoaded, progressMerged } from "./progress-slice";
import { selectAccountId } from "./session-slice";
import type { AppThunk, ThunkDependencies } from "./thunk";

function getStorage({ persistence, progressLock, services }: ThunkDependencies) {
  return createProgressStorage(persistence, progressLock, () => services.system.createUuid());
}

/** Loads the current account's progress. Progress without an owner becomes that account's. */
export function loadProgress(): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const accountId = selectAccountId(getState());
    if (getState().progress.accountId !== accountId) dispatch(progressCleared());

    const { partitionId, progress } = await getStorage(dependencies).loadCurrent(accountId);
    if (selectAccountId(getState()) !== accountId) return;
    dispatch(progressLoaded({ accountId, partitionId, records: progress }));
  };
}

/** Applies and stores the records that `createChange` returns for the partition in use. */
function saveChange(
  createChange: (records: Progress, partitionId: string) => Partial<Progress>,
): AppThunk {
  return (dispatch, getState, dependencies) => {
    // Before progress is loaded, a change goes to a new partition that the next load merges.
    const { records, partitionId = dependencies.services.system.createUuid() } =
      getState().progress;
    const change = { ...createEmptyProgress(), ...createChange(records, partitionId) };
    dispatch(progressMerged(change));
    void getStorage(dependencies).appendJournal(partitionId, change);
  };
}

/** Reschedules the word and counts the answer, in one storage write. */
export function recordAnswer(item: StudyItem, isCorrect: boolean): AppThunk {
  return (dispatch, _getState, { services }) => {
    const answer = { item, isCorrect, answeredAt: services.system.getCurrentTime() };
    const wordId = getWordId(item.headword);
    dispatch(
      saveChange(({ schedules, dayCounters }, partitionId) => {
        const previous = schedules.find((schedule) => schedule.id === wordId);
        return {
          schedules: [scheduleReview(previous, answer)],
          dayCounters: [incrementDayCounter(dayCounters, partitionId, answer)],
        };
      }),
    );
  };
}

export function recordTest(record: TestRecord): AppThunk {
  return saveChange(() => ({ testRecords: [record] }));
}

/** Resolves to all progress of the current account, for a backup. Rejects on an I/O error. */
export function exportProgress(): AppThunk<Promise<Progress>> {
  return async (_dispatch, getState, dependencies) => {
    const { records } = getState().progress;
    const stored = await getStorage(dependencies).readAll(selectAccountId(getState()));
    // `records` also holds answers whose write failed.
    return mergeProgress(stored.progress, records);
  };
}

/** Merges a backup into the current account's progress. Repeating it writes nothing. */
export function restoreProgress(backup: Progress): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const accountId = selectAccountId(getState());
    const storage = getStorage(dependencies);
    const { partitionId, progress: stored } = await storage.readAll(accountId);
    const merged = mergeProgress(stored, backup);
    const change: Progress = {
      testRecords: difference(merged.testRecords, stored.testRecords),
      schedules: difference(merged.schedules, stored.schedules),
      dayCounters: difference(merged.dayCounters, stored.dayCounters),
    };
    if (selectAccountId(getState()) === accountId) dispatch(progressMerged(change));
    await storage.writeSnapshot(partitionId, change);
  };
}

/** Keeps a deleted account's progress on this device, as progress without an owner. */
export function releaseProgress(accountId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, dependencies) =>
    getStorage(dependencies).releasePartitions(accountId);
}
