import { z } from "zod";

import {
  addFriendRequestSchema,
  friendSchema,
  inspectCodeRequestSchema,
  inspectCodeResponseSchema,
  logInRequestSchema,
  magicLinkRequestSchema,
  profileResponseSchema,
  sessionSchema,
  setPasswordRequestSchema,
  signUpRequestSchema,
  updateProfileRequestSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from "./accounts";
import { wordbookEntrySchema } from "./entries";
import { idSchema, timestampSchema } from "./fields";
import { MAX_BODY_BYTES, MAX_PUBLIC_BODY_BYTES } from "./limits";
import { progressBatchSchema, progressSchema } from "./progress";
import {
  changesQuerySchema,
  revisionSchema,
  setGrantsRequestSchema,
  setGrantsResponseSchema,
  syncRequestSchema,
  syncResponseSchema,
  wordbookSummarySchema,
} from "./wordbooks";

export type Route = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:name` marks a parameter that `params` describes. */
  path: string;
  /** The route works without a bearer token. */
  isPublic?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Every success is status 200 with this JSON body. */
  response: z.ZodType;
};

const emptyResponseSchema = z.object({});
const wordbookParamsSchema = z.object({ id: idSchema });

/** The whole API. The app's client, the server and the fake server all read this table. */
export const ROUTES = {
  signUp: {
    method: "POST",
    path: "/auth/signup",
    isPublic: true,
    body: signUpRequestSchema,
    response: sessionSchema,
  },
  logIn: {
    method: "POST",
    path: "/auth/login",
    isPublic: true,
    body: logInRequestSchema,
    response: sessionSchema,
  },
  sendMagicLink: {
    method: "POST",
    path: "/auth/magic",
    isPublic: true,
    body: magicLinkRequestSchema,
    response: emptyResponseSchema,
  },
  inspectCode: {
    method: "POST",
    path: "/auth/inspect",
    isPublic: true,
    body: inspectCodeRequestSchema,
    response: inspectCodeResponseSchema,
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    isPublic: true,
    body: verifyCodeRequestSchema,
    response: verifyCodeResponseSchema,
  },
  logOut: { method: "POST", path: "/auth/logout", response: emptyResponseSchema },

  getProfile: { method: "GET", path: "/profile", response: profileResponseSchema },
  updateProfile: {
    method: "PATCH",
    path: "/profile",
    body: updateProfileRequestSchema,
    response: profileResponseSchema,
  },
  rotateShareCode: { method: "POST", path: "/profile/share-code", response: profileResponseSchema },
  setPassword: {
    method: "PUT",
    path: "/profile/password",
    body: setPasswordRequestSchema,
    response: profileResponseSchema,
  },
  deleteAccount: { method: "DELETE", path: "/profile", response: emptyResponseSchema },

  listFriends: {
    method: "GET",
    path: "/friends",
    response: z.object({ friends: z.array(friendSchema) }),
  },
  addFriend: {
    method: "POST",
    path: "/friends",
    body: addFriendRequestSchema,
    response: z.object({ friend: friendSchema }),
  },
  removeFriend: {
    method: "DELETE",
    path: "/friends/:userId",
    params: z.object({ userId: idSchema }),
    /** With `addedAt`, a friend who was added again since then stays. */
    query: z.object({ addedAt: timestampSchema.optional() }),
    response: emptyResponseSchema,
  },

  listWordbooks: {
    method: "GET",
    path: "/wordbooks",
    response: z.object({ wordbooks: z.array(wordbookSummarySchema), serverTime: z.string() }),
  },
  getChanges: {
    method: "GET",
    path: "/wordbooks/:id",
    params: wordbookParamsSchema,
    query: changesQuerySchema,
    response: syncResponseSchema,
  },
  syncWordbook: {
    method: "PUT",
    path: "/wordbooks/:id",
    params: wordbookParamsSchema,
    body: syncRequestSchema,
    response: syncResponseSchema,
  },
  deleteWordbook: {
    method: "DELETE",
    path: "/wordbooks/:id",
    params: wordbookParamsSchema,
    response: emptyResponseSchema,
  },
  setGrants: {
    method: "PUT",
    path: "/wordbooks/:id/grants",
    params: wordbookParamsSchema,
    body: setGrantsRequestSchema,
    response: setGrantsResponseSchema,
  },
  getEntryHistory: {
    method: "GET",
    path: "/wordbooks/:id/entries/:entryId/history",
    params: wordbookParamsSchema.extend({ entryId: idSchema }),
    response: z.object({ revisions: z.array(revisionSchema) }),
  },
  listDeletedEntries: {
    method: "GET",
    path: "/wordbooks/:id/deleted-entries",
    params: wordbookParamsSchema,
    response: z.object({ entries: z.array(wordbookEntrySchema) }),
  },

  saveBackup: {
    method: "POST",
    path: "/backup",
    body: z.object({ progress: progressBatchSchema }),
    response: z.object({ backedUpAt: z.string() }),
  },
  getBackup: {
    method: "GET",
    path: "/backup",
    response: z.object({
      /** The owned wordbooks. `getChanges` returns their entries. */
      wordbooks: z.array(wordbookSummarySchema),
      progress: progressSchema,
      backedUpAt: z.string().optional(),
    }),
  },
} as const satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

/** The `params`, `query` and `body` that a route takes. */
export type RouteRequest<Name extends RouteName> = {
  -readonly [Part in keyof (typeof ROUTES)[Name] & ("params" | "query" | "body")]: z.output<
    (typeof ROUTES)[Name][Part]
  >;
};
export type RouteResponse<Name extends RouteName> = z.output<(typeof ROUTES)[Name]["response"]>;

export function getMaxBodyBytes(route: Route): number {
  return route.isPublic ? MAX_PUBLIC_BODY_BYTES : MAX_BODY_BYTES;
}

type UrlParts = {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
};

/** Returns the path and query string of a request, for example `/wordbooks/<id>?since=3`. */
export function formatRoutePath(name: RouteName, { params = {}, query = {} }: UrlParts): string {
  const path = ROUTES[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ""),
  );
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}
