import { gunzipSync, strFromU8, strToU8 } from "fflate";

import { createMalformedBodyError, ProtocolError } from "@/protocol/errors";
import { ROUTES, type RouteName } from "@/protocol/routes";

const ROUTE_PATTERNS = (Object.keys(ROUTES) as RouteName[]).map((name) => ({
  name,
  pattern: new RegExp(`^${ROUTES[name].path.replace(/:\w+/g, "([^/]+)")}$`),
  parameterNames: (ROUTES[name].path.match(/:\w+/g) ?? []).map((segment) => segment.slice(1)),
}));

/** Ignores the origin of `url`, and an `/api` prefix. */
export function matchRoute(method: string, url: string) {
  const [path = "", queryString = ""] = url.replace(/^(\w+:\/\/[^/]+)?(\/api)?/, "").split("?");
  for (const { name, pattern, parameterNames } of ROUTE_PATTERNS) {
    const match = ROUTES[name].method === method && pattern.exec(path);
    if (!match) continue;
    const params = Object.fromEntries(parameterNames.map((key, index) => [key, match[index + 1]]));
    const query = Object.fromEntries(
      queryString.split("&").map((pair) => pair.split("=").map(decodeURIComponent)),
    );
    return { name, params, query };
  }
  return undefined;
}

export function parseHeaders(headers: RequestInit["headers"] = {}): Record<string, string> {
  const pairs =
    Symbol.iterator in headers
      ? [...(headers as Iterable<[string, string]>)]
      : Object.entries(headers);
  return Object.fromEntries(pairs.map(([name, value]) => [name.toLowerCase(), value]));
}

export function parseBody(
  body: RequestInit["body"],
  headers: Record<string, string>,
  maxBytes: number,
): unknown {
  const { "content-type": contentType, "content-encoding": encoding = "identity" } = headers;
  if (!body && contentType === undefined) return undefined;
  if (!contentType?.startsWith("application/json") || !["gzip", "identity"].includes(encoding)) {
    throw new ProtocolError("unsupported_media_type");
  }
  try {
    const text = decodeBody(body ?? "", encoding);
    // A UTF-16 code unit takes at most 3 bytes, so most bodies need no encoding pass.
    if (text.length * 3 > maxBytes && strToU8(text).length > maxBytes) {
      throw new ProtocolError("body_too_large");
    }
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof ProtocolError ? error : createMalformedBodyError();
  }
}

function decodeBody(body: NonNullable<RequestInit["body"]>, encoding: string): string {
  if (typeof body === "string" && encoding === "identity") return body;
  const bytes = new Uint8Array(body as ArrayBuffer);
  return strFromU8(encoding === "gzip" ? gunzipSync(bytes) : bytes);
}
