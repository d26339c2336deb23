import type { ValidationIssue } from "@/protocol/errors";
import { MAX_MUTATIONS_PER_REQUEST } from "@/protocol/limits";
import type { Mutation, MutationOfType } from "@/protocol/mutations";
import type { OutboxItem } from "@/src/lib/wordbooks/wordbook";

/** Keeps a request small enough for a slow connection to finish within the timeout. */
const MAX_BATCH_JSON_LENGTH = 200_000;

/** The oldest mutations of `outbox` that fit one request; at least one unless it is empty. */
export function takeBatch(outbox: OutboxItem[]): Mutation[] {
  const batch: Mutation[] = [];
  let jsonLength = 0;
  for (const { mutation } of outbox.slice(0, MAX_MUTATIONS_PER_REQUEST)) {
    jsonLength += JSON.stringify(mutation).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(mutation);
  }
  return batch;
}

/** The upserts whose text the author has not replaced or deleted later in `outbox`. */
export function getFinalUpserts(outbox: OutboxItem[]): MutationOfType<"upsert">[] {
  const upsertsByEntryId = new Map<string, MutationOfType<"upsert">>();
  for (const { mutation } of outbox) {
    if (mutation.type === "upsert") upsertsByEntryId.set(mutation.entryId, mutation);
    if (mutation.type === "delete") upsertsByEntryId.delete(mutation.entryId);
  }
  return [...upsertsByEntryId.values()];
}

/** The ids of the mutations of `batch` that the `issues` of an `invalid_request` name. */
export function findInvalidIds(batch: Mutation[], issues: ValidationIssue[] = []): Set<string> {
  return new Set(
    issues.flatMap(({ path }) => {
      const [field, index] = path.split(".");
      return (field === "mutations" && batch[Number(index)]?.mutationId) || [];
    }),
  );
}
