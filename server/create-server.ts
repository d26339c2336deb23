import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import fastify from "fastify";
import { jsonSchemaTransform, serializerCompiler } from "fastify-type-provider-zod";

import { ProtocolError } from "@/protocol/errors";

import type { Dependencies } from "./dependencies";
import { compileValidator, sendError } from "./plugins/errors";
import { registerRateLimits } from "./plugins/rate-limits";
import { registerApiRoutes } from "./routes/api";
import { registerOperationRoutes } from "./routes/operations";
import { registerPageRoutes } from "./routes/pages";

export async function createServer(dependencies: Dependencies) {
  const { config, database } = dependencies;
  const server = fastify({
    requestTimeout: 60_000,
    trustProxy: config.TRUST_PROXY,
    // An overlong parameter reaches its schema, which names it in the response.
    routerOptions: { maxParamLength: 16_384 },
    frameworkErrors: sendError,
    // Requests that arrive during shutdown are served, because the database closes last.
    return503OnClosing: false,
    logger: {
      level: config.LOG_LEVEL,
      // The route pattern replaces the URL, which can hold a magic code or a share code.
      serializers: {
        req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions.url, ip }),
      },
    },
  });

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.removeContentTypeParser("text/plain");
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ProtocolError("not_found");
  });
  server.addHook("onSend", async (_, reply) => {
    reply.header("cache-control", "no-store");
    // A connection that stays alive after its last request would hold up the shutdown.
    if (!server.server.listening) reply.header("connection", "close");
  });

  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await server.register(compress, {
    encodings: ["br", "gzip"],
    requestEncodings: ["gzip", "identity"],
  });
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tanren API", version: "1" },
      servers: [{ url: config.PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  await registerRateLimits(server, database);

  registerApiRoutes(server, dependencies);
  registerPageRoutes(server, config);
  registerOperationRoutes(server, database);
  return server;
}
