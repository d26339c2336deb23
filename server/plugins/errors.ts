import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { createMalformedBodyError, ProtocolError } from "@/protocol/errors";

/** Answers every failure in the protocol's error format. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const protocolError = toProtocolError(error);
  if (protocolError.status >= 500) request.log.error({ err: error }, "Request failed");
  void reply.status(protocolError.status).send(protocolError.toResponse());
}

function toProtocolError(error: FastifyError): ProtocolError {
  if (error instanceof ProtocolError) return error;
  if (error.code === "FST_ERR_BAD_URL") {
    return new ProtocolError("invalid_request", {
      issues: [{ path: "url", code: "invalid_value" }],
    });
  }
  switch (error.statusCode) {
    case 400:
      return createMalformedBodyError();
    case 413:
      return new ProtocolError("body_too_large");
    case 415:
      return new ProtocolError("unsupported_media_type");
    default:
      return new ProtocolError("internal_error");
  }
}
