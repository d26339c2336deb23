import { groupBy } from "es-toolkit";
import { z } from "zod";

import { savedTextSchema } from "@/protocol/entries";
import {
  createEmptyProgress,
  mergeAllProgress,
  type Progress,
  progressSchema,
  reviewScheduleSchema,
  splitProgress,
} from "@/protocol/progress";
import type { Lock } from "@/src/lib/persistence/lock";
import type { Persistence } from "@/src/lib/persistence/persistence";
import { partitionTestRecords } from "./test-records";

/**
 * Progress is stored as immutable segments, `progress/<partitionId>/<kind>/<segmentId>`, each a
 * `Progress` value. Reading merges them, so a duplicate that a crash leaves behind is harmless.
 * - journal: one answer or one finished test.
 * - snapshot: compacted journal segments.
 * - history: superseded test records, which only Transfer reads.
 */
type SegmentKind = "journal" | "snapshot" | "history";

export const COMPACTION_THRESHOLD = 200;

/** Start-up reads every schedule, so it skips the input limits that their text has already met. */
const segmentSchema = progressSchema.extend({
  schedules: z.array(
    reviewScheduleSchema.extend({ id: z.string(), word: savedTextSchema.omit({ note: true }) }),
  ),
});

function getOwnerKey(partitionId: string): string {
  return `progress/${partitionId}/owner`;
}

function parseKey(key: string) {
  const [, partitionId = "", kind] = key.split("/");
  return { partitionId, kind };
}

export function createProgressStorage(
  persistence: Persistence,
  lock: Lock,
  createUuid: () => string,
) {
  function writeSegment(partitionId: string, kind: SegmentKind, segment: Progress) {
    return persistence.writeValue(`progress/${partitionId}/${kind}/${createUuid()}`, segment);
  }

  /** Resolves to whether every segment was written. */
  async function writeSnapshot(partitionId: string, progress: Progress): Promise<boolean> {
    const { current, superseded } = partitionTestRecords(progress.testRecords);
    const snapshot = splitProgress({ ...progress, testRecords: current });
    const history = splitProgress({ ...createEmptyProgress(), testRecords: superseded });
    const results = await Promise.all([
      ...snapshot.map((segment) => writeSegment(partitionId, "snapshot", segment)),
      ...history.map((segment) => writeSegment(partitionId, "history", segment)),
    ]);
    return results.every(Boolean);
  }

  /** Finds the partitions of `accountId` and those without an owner, which it then owns. */
  async function openPartitions(accountId: string | undefined) {
    const keys = await persistence.listKeys("progress/");
    const ownerKeys = keys.filter((key) => parseKey(key).kind === "owner");
    const owners = await persistence.readValues(ownerKeys, z.string());
    const hasOwner = (id: string) => ownerKeys.includes(getOwnerKey(id));
    const isOwned = (id: string) =>
      accountId !== undefined && owners.get(getOwnerKey(id)) === accountId;

    const keysByPartition = groupBy(keys, (key) => parseKey(key).partitionId);
    const visibleIds = Object.keys(keysByPartition).filter((id) => isOwned(id) || !hasOwner(id));
    const [partitionId = createUuid(), ...otherIds] = visibleIds;
    const partitionIds = [partitionId, ...otherIds];
    if (accountId !== undefined) {
      for (const id of partitionIds.filter((id) => !hasOwner(id))) {
        await persistence.writeValue(getOwnerKey(id), accountId);
      }
    }
    return {
      partitionId,
      partitionIds,
      keys: visibleIds.flatMap((id) => keysByPartition[id] ?? []),
    };
  }

  async function readSegments(accountId: string | undefined, kinds: SegmentKind[]) {
    const { partitionId, keys } = await openPartitions(accountId);
    const segmentKeys = keys.filter((key) => kinds.some((kind) => kind === parseKey(key).kind));
    const segments = await persistence.readValues(segmentKeys, segmentSchema);
    const progress = mergeAllProgress([...segments.values()]);
    return { partitionId, progress, readableKeys: [...segments.keys()] };
  }

  async function compactSegments(partitionId: string, progress: Progress, keys: string[]) {
    if (!(await writeSnapshot(partitionId, progress))) return;
    await persistence.runWrite(`progress/${partitionId}/compaction`, (storage) =>
      storage.multiRemove(keys),
    );
  }

  return {
    /** Reads what the screens need. A long journal is then compacted in the background. */
    async loadCurrent(accountId: string | undefined) {
      const { partitionId, progress, readableKeys } = await lock(() =>
        readSegments(accountId, ["snapshot", "journal"]),
      );
      const journalKeys = readableKeys.filter((key) => parseKey(key).kind === "journal");
      if (journalKeys.length >= COMPACTION_THRESHOLD) {
        void lock(() => compactSegments(partitionId, progress, readableKeys));
      }
      return { partitionId, progress };
    },

    readAll: (accountId: string | undefined) =>
      lock(() => readSegments(accountId, ["snapshot", "journal", "history"])),

    appendJournal: (partitionId: string, change: Progress) =>
      writeSegment(partitionId, "journal", change),

    writeSnapshot,

    /** Removes the ownership of `accountId`, so that its progress belongs to the device again. */
    releasePartitions: (accountId: string) =>
      lock(async () => {
        const { partitionIds } = await openPartitions(accountId);
        for (const id of partitionIds) await persistence.removeValue(getOwnerKey(id));
      }),
  };
}
