import { pickBy } from "es-toolkit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { errorResponseSchema, ProtocolError } from "@/protocol/errors";
import { getMaxBodyBytes, ROUTES, type Route, type RouteName } from "@/protocol/routes";

import type { Dependencies } from "../dependencies";
import { createRateLimitHooks } from "../plugins/rate-limits";
import { authenticateToken, type Session } from "../repositories/tokens";
import { authHandlers } from "./auth";
import { backupHandlers } from "./backup";
import { friendHandlers } from "./friends";
import type { Context, Handlers } from "./handlers";
import { profileHandlers } from "./profile";
import { syncHandlers } from "./sync";
import { wordbookHandlers } from "./wordbooks";

declare module "fastify" {
  interface FastifyRequest {
    session?: Session;
  }
}

const handlers: Handlers = {
  ...authHandlers,
  ...profileHandlers,
  ...friendHandlers,
  ...wordbookHandlers,
  ...syncHandlers,
  ...backupHandlers,
};

export function registerApiRoutes(server: FastifyInstance, dependencies: Dependencies) {
  server.decorateRequest("session");

  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const route: Route = ROUTES[name];
    const handle = handlers[name] as (request: unknown, context: Context) => Promise<unknown>;
    const inputSchemas = { params: route.params, querystring: route.query, body: route.body };

    server.route({
      method: route.method,
      url: route.path,
      bodyLimit: getMaxBodyBytes(route),
      schema: {
        operationId: name,
        security: route.isPublic ? [] : [{ bearer: [] }],
        ...pickBy(inputSchemas, Boolean),
        response: { 200: route.response, default: errorResponseSchema },
      },
      // Runs before the body is read.
      async onRequest(request: FastifyRequest) {
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
        if (token) request.session = await authenticateToken(dependencies.database, token);
        if (!request.session && !route.isPublic) throw new ProtocolError("unauthorized");
      },
      preHandler: createRateLimitHooks(server, name, dependencies.config.RATE_LIMIT_FACTOR),
      handler: ({ params, query, body, session }) =>
        handle({ params, query, body }, { ...dependencies, session }),
    });
  }
}
