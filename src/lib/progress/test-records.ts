import { orderBy, partition, uniqBy } from "es-toolkit";

import type { TestRecord } from "@/protocol/progress";

export const RECENT_TEST_COUNT = 10;

export function getScopeKey({ scope, scopeId }: Pick<TestRecord, "scope" | "scopeId">): string {
  return `${scope}/${scopeId}`;
}

/** Of records with the same `takenAt`, the one that was added last comes first. */
export function sortNewestFirst(records: TestRecord[]): TestRecord[] {
  return orderBy(records, [(record) => Date.parse(record.takenAt)], ["asc"]).reverse();
}

/** `current` is what screens show: the recent tests and the last test of each scope. */
export function partitionTestRecords(records: TestRecord[]) {
  const sorted = sortNewestFirst(records);
  const shown = new Set([...sorted.slice(0, RECENT_TEST_COUNT), ...uniqBy(sorted, getScopeKey)]);
  const [current, superseded] = partition(records, (record) => shown.has(record));
  return { current, superseded };
}
