import { z } from "zod";

import { savedTextSchema, wordbookEntrySchema } from "./entries";
import { createListSchema, deviceIdSchema, idSchema, versionSchema } from "./fields";
import { MAX_GRANTS_PER_REQUEST, MAX_MUTATIONS_PER_REQUEST } from "./limits";
import { mutationSchema, outcomeSchema, wordbookNameSchema } from "./mutations";
import { grantRoleSchema, roleSchema, type WordbookAction } from "./roles";

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: roleSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const wordbookSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  role: roleSchema,
  ownerId: z.string(),
  version: z.number(),
  grantsVersion: z.number(),
  /** Live entries. */
  entryCount: z.number(),
  updatedAt: z.string(),
  /** The owner first, then the others by `userId`. */
  members: z.array(memberSchema),
});
export type WordbookSummary = z.infer<typeof wordbookSummarySchema>;

export const syncRequestSchema = z
  .object({
    clientId: deviceIdSchema,
    since: versionSchema,
    /** The `commitId` that came with version `since`. */
    commitId: idSchema.optional(),
    shouldCreate: z.boolean().optional(),
    name: wordbookNameSchema.optional(),
    mutations: createListSchema(mutationSchema, MAX_MUTATIONS_PER_REQUEST),
  })
  .refine((request) => !request.shouldCreate || request.name !== undefined, {
    path: ["name"],
    error: "required",
  });
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const changesQuerySchema = z.object({
  since: z.string().regex(/^\d+$/).transform(Number).pipe(versionSchema).default(0),
  commitId: idSchema.optional(),
});
export type Cursor = z.infer<typeof changesQuerySchema>;

export const syncResponseSchema = wordbookSummarySchema.extend({
  commitId: z.string(),
  serverTime: z.string(),
  /** The cursor is unknown because the database was restored; `entries` is the full state. */
  isReset: z.boolean(),
  /** Entries changed after `since`, deleted ones included, ordered by `position` and `id`. */
  entries: z.array(wordbookEntrySchema),
  /** By `mutationId`. Only in the response to `PUT`. */
  outcomes: z.record(z.string(), outcomeSchema).optional(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

const grantSchema = z.object({ userId: idSchema, role: grantRoleSchema });
export type Grant = z.infer<typeof grantSchema>;

export const setGrantsRequestSchema = z.object({
  grantsVersion: versionSchema,
  grants: createListSchema(grantSchema, MAX_GRANTS_PER_REQUEST)
    .refine((grants) => grants.length > 0, "required")
    .refine((grants) => new Set(grants.map(({ userId }) => userId)).size === grants.length),
});
export type SetGrantsRequest = z.infer<typeof setGrantsRequestSchema>;

/** `members` is empty for a user who has just left. */
export const setGrantsResponseSchema = wordbookSummarySchema.pick({
  grantsVersion: true,
  members: true,
});

/** One text write or deletion in an entry's history, whether or not it took effect. */
export const revisionSchema = z.object({
  mutationId: z.string(),
  type: z.enum(["upsert", "delete"]),
  outcome: outcomeSchema,
  version: z.number(),
  updatedAt: z.string(),
  /** The author. Both fields are absent once that account is deleted. */
  userId: z.string().optional(),
  displayName: z.string().optional(),
  /** Present for an upsert. */
  entry: savedTextSchema.optional(),
});
export type Revision = z.infer<typeof revisionSchema>;

/** `storedCommitId` is the server's commit at version `cursor.since`, if it has one. */
export function isCursorUnknown(cursor: Cursor, storedCommitId: string | undefined): boolean {
  if (cursor.since === 0) return false;
  if (storedCommitId === undefined) return true;
  return cursor.commitId !== undefined && cursor.commitId !== storedCommitId;
}

/** The name of the wordbook that `request` creates if its id is unused. */
export function getNameToCreate(request: SyncRequest): string | undefined {
  return request.shouldCreate && request.since === 0 ? request.name : undefined;
}

/**
 * Removing one's own grant is leaving. Changing it otherwise needs both actions, which no role
 * allows.
 */
export function getGrantActions(grants: Grant[], userId: string): WordbookAction[] {
  return grants.flatMap((grant): WordbookAction[] => {
    if (grant.userId !== userId) return ["set_grants"];
    return grant.role === "none" ? ["leave"] : ["leave", "set_grants"];
  });
}
