import type { MutationRecord } from "@/protocol/apply-mutations";
import type { StoredEntry } from "@/protocol/resolve-mutation";
import type { RouteName, RouteRequest, RouteResponse, ROUTES } from "@/protocol/routes";

export type User = {
  userId: string;
  email: string;
  password?: string;
  displayName: string;
  shareCode: string;
  isEmailConfirmed: boolean;
  /** `addedAt` by the friend's user id. */
  friends: Map<string, string>;
  backup?: Required<Omit<RouteResponse<"getBackup">, "wordbooks">>;
};

export type Token = { userId: string; expiresAt: number; linkVerifiedAt?: number };

export type Wordbook = {
  id: string;
  ownerId: string;
  name: string;
  grantsVersion: number;
  updatedAt: string;
  /** The commit of version N is at index N - 1. */
  commitIds: string[];
  grants: Map<string, "read" | "edit">;
  entries: Map<string, StoredEntry>;
  mutationLog: Map<string, MutationRecord & { version: number; userId: string }>;
};

export type Tables = {
  users: Map<string, User>;
  tokens: Map<string, Token>;
  magicCodes: Map<string, { email: string; expiresAt: number }>;
  wordbooks: Map<string, Wordbook>;
  deletedWordbookIds: Set<string>;
};

export type SentMail = { to: string; locale: string; code: string; link: string };

export type Context = {
  tables: Tables;
  now: number;
  createId: () => string;
  createUnusedShareCode: () => string;
  sendMail: (mail: Omit<SentMail, "link">) => void;
  session?: { token: Token; tokenValue: string; user: User };
};

export type Handlers = {
  [Name in RouteName]: (
    request: RouteRequest<Name>,
    context: (typeof ROUTES)[Name] extends { isPublic: true } ? Context : Required<Context>,
  ) => RouteResponse<Name>;
};

export function createTables(): Tables {
  return {
    users: new Map(),
    tokens: new Map(),
    magicCodes: new Map(),
    wordbooks: new Map(),
    deletedWordbookIds: new Set(),
  };
}

export function deleteWhere<Key, Value>(map: Map<Key, Value>, isMatch: (value: Value) => boolean) {
  for (const [key, value] of map) if (isMatch(value)) map.delete(key);
}
