import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { keyBy } from "es-toolkit";
import { z } from "zod";

/**
 * Why text went to a recovery wordbook: the user lost edit access, removed or left the wordbook,
 * the wordbook was full, the server rejected the text, or its database was restored.
 */
const recoveryReasonSchema = z.enum(["access", "removed", "limit", "invalid", "reset"]);
export type RecoveryReason = z.infer<typeof recoveryReasonSchema>;

const noticeDetailsSchema = z.union([
  z.object({
    type: z.enum(["text_replaced", "duplicate_merged"]),
    /** The first of `entryCount` affected entries. Its history holds the user's text. */
    entryId: z.string(),
    headword: z.string(),
    entryCount: z.number(),
    /** The author of the text that the entry has now. */
    userName: z.string().optional(),
  }),
  z.object({ type: z.enum(["became_read_only", "access_removed", "became_local"]) }),
  z.object({
    type: z.literal("changes_recovered"),
    reason: recoveryReasonSchema,
    recoveryWordbookId: z.string(),
    entryCount: z.number(),
  }),
]);
export type NoticeDetails = z.infer<typeof noticeDetailsSchema>;

export const noticeSchema = z
  .object({
    id: z.string(),
    accountId: z.string().optional(),
    wordbookId: z.string(),
    wordbookName: z.string(),
    createdAt: z.string(),
  })
  .and(noticeDetailsSchema);
export type Notice = z.infer<typeof noticeSchema>;

const initialState: Record<string, Notice> = {};

export const noticesSlice = createSlice({
  name: "notices",
  initialState,
  reducers: {
    noticesLoaded: (_state, action: PayloadAction<Notice[]>) =>
      keyBy(action.payload, (notice) => notice.id),
    noticeAdded(state, action: PayloadAction<Notice>) {
      state[action.payload.id] = action.payload;
    },
    noticeRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { noticesLoaded, noticeAdded, noticeRemoved } = noticesSlice.actions;
