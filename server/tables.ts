import type { Generated } from "kysely";

import type { EntryConflict, EntrySource, EntryText, Replacement } from "@/protocol/entries";
import type { Mutation, Outcome } from "@/protocol/mutations";
import type { Progress, ProgressKind } from "@/protocol/progress";
import type { WriteSummary } from "@/protocol/resolve-mutation";

export type Tables = {
  users: {
    id: string;
    email: string;
    password_hash: string | null;
    display_name: string;
    share_code: string;
    is_email_confirmed: Generated<boolean>;
    backed_up_at: Date | null;
  };
  tokens: { hash: string; user_id: string; expires_at: Date; link_verified_at: Date | null };
  magic_codes: { hash: string; email: string; expires_at: Date };
  rate_limits: { key: string; request_count: number; expires_at: Date };
  friends: { owner_id: string; friend_id: string; added_at: Generated<Date> };
  progress_records: {
    user_id: string;
    kind: ProgressKind;
    id: string;
    revision: string;
    record: Progress[ProgressKind][number];
  };
  wordbooks: {
    id: string;
    /** Null in the tombstone of a deleted wordbook. */
    owner_id: string | null;
    name: string;
    version: Generated<number>;
    commit_id: Generated<string>;
    grants_version: Generated<number>;
    entry_count: Generated<number>;
    created_at: Generated<Date>;
    updated_at: Generated<Date>;
  };
  grants: { wordbook_id: string; user_id: string; role: "read" | "edit" };
  commits: { wordbook_id: string; version: number; commit_id: string; user_id: string | null };
  entries: {
    wordbook_id: string;
    id: string;
    source: EntrySource;
    source_id: string | null;
    headword: string;
    meaning: string;
    example: string | null;
    note: string | null;
    /** pg returns a bigint as a string. */
    position: string;
    created_by: string | null;
    updated_at: Date;
    updated_by: string | null;
    version: number;
    /** The hash of `getDeduplicationKey`. Null exactly when the entry is deleted. */
    live_key: string | null;
    conflict: EntryConflict | null;
    replacements: Replacement[] | null;
    last_write: WriteSummary;
  };
  mutations: {
    wordbook_id: string;
    mutation_id: string;
    version: number;
    batch_index: number;
    type: Mutation["type"];
    outcome: Outcome;
    updated_at: Date;
    history_entry_id: string | null;
    entry: EntryText | null;
  };
};
