import { z } from "zod";
import { savedTextSchema, wordbookEntrySchema } from "@/protocol/entries";
import { mutationSchema } from "@/protocol/mutations";
import { isActionAllowed, roleSchema, type WordbookAction } from "@/protocol/roles";
import { memberSchema } from "@/protocol/wordbooks";

/** The last server state of a cloud wordbook, apart from its entries. */
const cloudStateSchema = z.object({
  cloudId: z.string(),
  role: roleSchema,
  ownerId: z.string(),
  members: z.array(memberSchema),
  version: z.number(),
  commitId: z.string().optional(),
  grantsVersion: z.number(),
  /** Device time of the last response. Absent until the server has confirmed the upload. */
  syncedAt: z.string().optional(),
  /** The server's name, while this device shows another one because of a name clash. */
  aliasedName: z.string().optional(),
});
export type CloudState = z.infer<typeof cloudStateSchema>;

/** What lists show of a wordbook. The entries load separately, on demand. */
export const wordbookSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  entryCount: z.number(),
  conflictCount: z.number(),
  /** The length of the outbox. */
  pendingCount: z.number(),
  /** The only account that sees the wordbook. Absent when no account has owned it. */
  accountId: z.string().optional(),
  /** For a recovery wordbook, the id of the wordbook whose text it holds. */
  recoveryOf: z.string().optional(),
  /** It was a cloud wordbook, so the server may hold a tombstone with this `id`. */
  wasDetached: z.boolean().optional(),
  cloud: cloudStateSchema.optional(),
});
export type Wordbook = z.infer<typeof wordbookSchema>;

/** A live entry. The device keeps no tombstones. */
const entrySchema = wordbookEntrySchema.omit({
  wordbookId: true,
  deleted: true,
  version: true,
  replacements: true,
});
export type Entry = z.infer<typeof entrySchema> & {
  /** The outbox holds a change of the entry's text or flag. */
  isPending?: boolean;
};

// Stored text is read without input limits, so that lowering one does not make it unreadable.
const [upsertSchema, ...otherMutationSchemas] = mutationSchema.options;
const outboxItemSchema = z.object({
  /** Orders the outbox, whose items are stored across chunks. */
  sequence: z.number(),
  mutation: z.discriminatedUnion("type", [
    upsertSchema.extend({ entry: savedTextSchema }),
    ...otherMutationSchemas,
  ]),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const contentSchema = z.object({
  entries: z.array(entrySchema),
  outbox: z.array(outboxItemSchema),
});

/** `entries` is in display order. For a cloud wordbook it is the last server state. */
export type WordbookContent = { entries: Entry[]; outbox: OutboxItem[] };

export type LoadedWordbook = { wordbook: Wordbook; content: WordbookContent };

export function createEmptyWordbook(
  fields: Pick<Wordbook, "id" | "name" | "createdAt"> & Partial<Wordbook>,
): LoadedWordbook {
  return {
    wordbook: {
      updatedAt: fields.createdAt,
      entryCount: 0,
      conflictCount: 0,
      pendingCount: 0,
      ...fields,
    },
    content: { entries: [], outbox: [] },
  };
}

/** The user has the owner's role in a local wordbook. */
export function isWordbookActionAllowed(wordbook: Wordbook, action: WordbookAction): boolean {
  return isActionAllowed(wordbook.cloud?.role ?? "owner", action);
}

export function isOwnWordbook(wordbook: Wordbook): boolean {
  return (wordbook.cloud?.role ?? "owner") === "owner";
}

/** After sign-out the last account's own wordbooks stay visible, and those of others do not. */
export function isWordbookVisible(
  wordbook: Wordbook,
  accountId: string | undefined,
  isSignedIn: boolean,
): boolean {
  if (wordbook.accountId === undefined) return true;
  return wordbook.accountId === accountId && (isSignedIn || isOwnWordbook(wordbook));
}

/** The `baseVersion` of a change that starts now. */
export function getBaseVersion(wordbook: Wordbook): number {
  return wordbook.cloud?.version ?? 0;
}

/** Returns `undefined` for a former member. */
export function findMemberName(wordbook: Pick<Wordbook, "cloud">, userId: string | undefined) {
  return wordbook.cloud?.members.find((member) => member.userId === userId)?.displayName;
}

export type SyncStatus = "local" | "synced" | "pending" | "conflict" | "error";

export function getSyncStatus(wordbook: Wordbook, hasSyncError: boolean): SyncStatus {
  if (!wordbook.cloud) return "local";
  if (wordbook.conflictCount > 0) return "conflict";
  if (hasSyncError) return "error";
  return hasUnsentChanges(wordbook) ? "pending" : "synced";
}

export function hasUnsentChanges({ cloud, pendingCount }: Wordbook): boolean {
  return cloud !== undefined && (pendingCount > 0 || cloud.syncedAt === undefined);
}
