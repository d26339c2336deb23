import { attempt } from "es-toolkit";
import { gzipSync, strToU8 } from "fflate";
import {
  errorResponseSchema,
  getValidationIssues,
  type ErrorCode,
  type ValidationIssue,
} from "@/protocol/errors";
import {
  formatRoutePath,
  ROUTES,
  type Route,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from "@/protocol/routes";
import type { NetworkService } from "@/src/lib/services/network";

export const REQUEST_TIMEOUT_MS = 15_000;
const MIN_COMPRESSED_LENGTH = 4096;

/**
 * "offline": no response, or none within the timeout. "signed_out": the request needs a session,
 * or the session changed while it was in flight. "invalid_response": the response is not the API's.
 * "storage_failed": the device could not read or write what the operation needs.
 */
export type RequestErrorCode =
  ErrorCode | "offline" | "signed_out" | "invalid_response" | "storage_failed";

export type RequestError = {
  code: RequestErrorCode;
  issues?: ValidationIssue[];
  retryAfterSeconds?: number;
};

export type RequestResult<Data = null> =
  { data: Data; error?: undefined } | { error: RequestError; data?: undefined };

export const SUCCESS: RequestResult = { data: null };

export function createFailure(code: RequestErrorCode): { error: RequestError } {
  return { error: { code } };
}

/** Validates the body, sends one request and validates the response. Never rejects. */
export async function sendRequest<Name extends RouteName>(
  network: NetworkService,
  name: Name,
  request: RouteRequest<Name>,
  token: string | undefined,
): Promise<RequestResult<RouteResponse<Name>>> {
  const route: Route = ROUTES[name];
  const parts: Parameters<typeof formatRoutePath>[1] & { body?: unknown } = request;
  const body = route.body?.safeParse(parts.body);
  if (body?.error) {
    return { error: { code: "invalid_request", issues: getValidationIssues(body.error) } };
  }

  const encoded = body && encodeBody(body.data);
  const received = await fetchText(network, network.apiUrl + formatRoutePath(name, parts), {
    method: route.method,
    headers: { ...encoded?.headers, ...(token && { authorization: `Bearer ${token}` }) },
    body: encoded?.body,
  });
  if (!received) return createFailure("offline");

  const [, json] = attempt((): unknown => JSON.parse(received.text));
  if (!received.response.ok) return { error: parseError(received.response, json) };
  const parsed = route.response.safeParse(json);
  return parsed.success
    ? { data: parsed.data as RouteResponse<Name> }
    : createFailure("invalid_response");
}

function encodeBody(value: unknown) {
  const text = JSON.stringify(value);
  const headers: Record<string, string> = { "content-type": "application/json" };
  if (text.length < MIN_COMPRESSED_LENGTH) return { headers, body: text };
  return { headers: { ...headers, "content-encoding": "gzip" }, body: gzipSync(strToU8(text)) };
}

/** Resolves to `undefined` on a network error or a timeout, which also covers reading the body. */
async function fetchText(network: NetworkService, url: string, init: RequestInit) {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await network.fetch(url, { ...init, signal: controller.signal });
    const text = await response.text();
    // On Android, Expo's `fetch` resolves an aborted read with the part of the body that arrived.
    return controller.signal.aborted ? undefined : { response, text };
  } catch {
    return undefined;
  } finally {
    clearTimeout(timeout);
  }
}

/** Trusts only the API's own error body: a proxy's 401 or 403 must not sign out or drop data. */
function parseError(response: Response, json: unknown): RequestError {
  const parsed = errorResponseSchema.safeParse(json);
  if (!parsed.success) {
    return { code: response.status >= 500 ? "service_unavailable" : "invalid_response" };
  }
  const { code, issues } = parsed.data.error;
  return {
    code,
    issues,
    retryAfterSeconds: Number(response.headers.get("retry-after")) || undefined,
  };
}
