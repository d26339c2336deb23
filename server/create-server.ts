import { constants } from "node:zlib";

import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { ProtocolError } from "@/protocol/errors";

import type { Dependencies } from "./dependencies";
import { sendError } from "./plugins/errors";
import { registerRateLimits } from "./plugins/rate-limits";
import { compileSerializer, compileValidator } from "./plugins/schemas";
import { registerApiRoutes } from "./routes/api";
import { registerOperationRoutes } from "./routes/operations";
import { registerPageRoutes } from "./routes/pages";

/** Each chunk is a round trip to the thread pool. */
const COMPRESSION_CHUNK_BYTES = 128 * 1024;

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
  server.setSerializerCompiler(compileSerializer);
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
    // A full wordbook takes half the time of the default levels and is about 10% larger.
    zlibOptions: { level: 2, chunkSize: COMPRESSION_CHUNK_BYTES },
    brotliOptions: {
      params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
      chunkSize: COMPRESSION_CHUNK_BYTES,
    },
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
