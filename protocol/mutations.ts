import { z } from "zod";

import { entryTextSchema } from "./entries";
import {
  createRequiredTextSchema,
  deviceIdSchema,
  idSchema,
  timestampSchema,
  versionSchema,
} from "./fields";
import { MAX_POSITION, MAX_WORDBOOK_NAME_LENGTH } from "./limits";
import type { WordbookAction } from "./roles";

export const wordbookNameSchema = createRequiredTextSchema(MAX_WORDBOOK_NAME_LENGTH);

const baseSchema = z.object({
  mutationId: deviceIdSchema,
  /** The wordbook version that the device held when the editor opened. */
  baseVersion: versionSchema,
  updatedAt: timestampSchema.optional(),
});

export const mutationSchema = z.discriminatedUnion("type", [
  baseSchema.extend({
    type: z.literal("upsert"),
    entryId: idSchema,
    updatedAt: timestampSchema,
    entry: entryTextSchema,
  }),
  baseSchema.extend({ type: z.literal("delete"), entryId: idSchema, updatedAt: timestampSchema }),
  baseSchema.extend({
    type: z.literal("move"),
    entryId: idSchema,
    position: z.int().min(-MAX_POSITION).max(MAX_POSITION),
  }),
  baseSchema.extend({ type: z.literal("clear_conflict"), entryId: idSchema }),
  baseSchema.extend({ type: z.literal("rename"), name: wordbookNameSchema }),
]);
export type Mutation = z.infer<typeof mutationSchema>;
export type MutationOfType<Type extends Mutation["type"]> = Extract<Mutation, { type: Type }>;
export type EntryMutation = Exclude<Mutation, { type: "rename" }>;

export const outcomeSchema = z.enum([
  "applied",
  "superseded",
  "conflict",
  "duplicate",
  "limit_exceeded",
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export function getMutationAction(mutation: Pick<Mutation, "type">): WordbookAction {
  return mutation.type === "rename" ? "rename" : "edit_entries";
}
