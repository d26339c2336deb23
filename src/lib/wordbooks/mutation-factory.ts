import type { EntryText } from "@/protocol/entries";
import type { Mutation } from "@/protocol/mutations";
import type { Move } from "./positions";
import type { Entry } from "./wordbook";

type MutationContext = {
  createUuid(): string;
  /** The estimated server time in ISO 8601 format. */
  now: string;
  baseVersion: number;
};

export type MutationFactory = ReturnType<typeof createMutationFactory>;

export function createMutationFactory({ createUuid, now, baseVersion }: MutationContext) {
  const createBase = () => ({ mutationId: createUuid(), baseVersion });
  /** A change is never older than the entry that it replaces, whatever the device's clock says. */
  const getTimestamp = (entry?: Entry) => (entry && entry.updatedAt > now ? entry.updatedAt : now);

  function createUpsert(entryId: string, text: EntryText, replacedEntry?: Entry): Mutation {
    const updatedAt = getTimestamp(replacedEntry);
    return { ...createBase(), type: "upsert", entryId, updatedAt, entry: text };
  }

  return {
    createUpsert,
    createAddition: (text: EntryText) => createUpsert(createUuid(), text),
    createDelete: (entry: Entry): Mutation => ({
      ...createBase(),
      type: "delete",
      entryId: entry.id,
      updatedAt: getTimestamp(entry),
    }),
    createMove: (move: Move): Mutation => ({ ...createBase(), type: "move", ...move }),
    createClearConflict: (entryId: string): Mutation => ({
      ...createBase(),
      type: "clear_conflict",
      entryId,
    }),
    createRename: (name: string): Mutation => ({ ...createBase(), type: "rename", name }),
  };
}
