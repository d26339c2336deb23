import rateLimit, { normalizeIP, type FastifyRateLimitStore } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { ProtocolError } from "@/protocol/errors";
import type { RouteName } from "@/protocol/routes";

import type { Database } from "../database";
import { incrementRequestCount } from "../repositories/rate-limits";

const WINDOW_MS = 15 * 60 * 1000;

const KEY_GENERATORS = {
  // Groups IPv6 addresses by subnet.
  ip: ({ ip }: FastifyRequest) => normalizeIP(ip),
  email: ({ body }: FastifyRequest) => (body as { email: string }).email,
  code: ({ body }: FastifyRequest) => (body as { code: string }).code,
  user: ({ session }: FastifyRequest) => session?.userId,
};
type Scope = keyof typeof KEY_GENERATORS;

/** Requests per window. The IP limits let a classroom behind one address sign up together. */
const LIMITS: Partial<Record<RouteName, Partial<Record<Scope, number>>>> = {
  signUp: { ip: 60, email: 5 },
  logIn: { ip: 200, email: 10 },
  sendMagicLink: { ip: 60, email: 5 },
  inspectCode: { ip: 200 },
  verifyCode: { ip: 200, code: 10 },
  setPassword: { user: 10 },
  addFriend: { ip: 600, user: 60 },
};

/** Keeps the counters in PostgreSQL, so that all server processes share them. */
export async function registerRateLimits(server: FastifyInstance, database: Database) {
  class DatabaseStore implements FastifyRateLimitStore {
    incr(...[key, callback]: Parameters<FastifyRateLimitStore["incr"]>) {
      incrementRequestCount(database, key, WINDOW_MS).then(
        (count) => callback(null, count),
        callback,
      );
    }

    child() {
      return this;
    }
  }
  await server.register(rateLimit, { global: false, store: DatabaseStore, timeWindow: WINDOW_MS });
}

/** Returns the route's `preHandler` hooks, which read the validated body and the session. */
export function createRateLimitHooks(server: FastifyInstance, name: RouteName, factor: number) {
  return Object.entries(LIMITS[name] ?? {}).map(([scope, limit]) => {
    const countRequest = server.createRateLimit({
      max: limit * factor,
      keyGenerator: (request) => `${name}:${scope}:${KEY_GENERATORS[scope as Scope](request)}`,
    });
    return async (request: FastifyRequest, reply: FastifyReply) => {
      const result = await countRequest(request);
      if (result.isAllowed || !result.isExceeded) return;
      reply.header("retry-after", result.ttlInSeconds);
      throw new ProtocolError("rate_limited");
    };
  });
}
