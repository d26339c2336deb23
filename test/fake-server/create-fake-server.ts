import { cloneDeep } from "es-toolkit";

import { parseRequestPart, ProtocolError, type ErrorCode } from "@/protocol/errors";
import { TOKEN_LIFETIME_MS } from "@/protocol/limits";
import { getMaxBodyBytes, ROUTES, type Route, type RouteName } from "@/protocol/routes";
import { createShareCode } from "@/protocol/share-code";

import { accountHandlers } from "./account-handlers";
import { matchRoute, parseBody, parseHeaders } from "./parse-request";
import { createTables, type Context, type Handlers, type SentMail, type Tables } from "./tables";
import { wordbookHandlers } from "./wordbook-handlers";

const handlers: Handlers = { ...accountHandlers, ...wordbookHandlers };

type Options = {
  /** Returns epoch milliseconds. Defaults to `Date.now`. */
  getTime?: () => number;
  /** Returns a UUID. Defaults to a counter. */
  createId?: () => string;
};

export type Fault = {
  /** Limits the fault to one route. */
  route?: RouteName;
  /** The number of requests that the fault affects. Defaults to all of them. */
  count?: number;
  /** Delays the request by a timer, or until a promise resolves. */
  delay?: number | Promise<unknown>;
  /** Answers with this error instead of processing the request, for example `forbidden`. */
  error?: ErrorCode;
  /** Rejects like a network failure, before (`request`) or after (`response`) processing. */
  drop?: "request" | "response";
};

/** An in-memory implementation of the API, without rate limits. */
export function createFakeServer(options: Options = {}) {
  const { getTime = () => Date.now(), createId = createIdSequence() } = options;
  const mails: SentMail[] = [];
  const requests: { route?: RouteName; token?: string; body?: unknown; status: number }[] = [];
  let tables = createTables();
  let faults: Fault[] = [];
  let shareCodeSeed = 1;

  function createUnusedShareCode() {
    return createShareCode((upperBound) => {
      shareCodeSeed = (shareCodeSeed * 48271) % 2147483647;
      return shareCodeSeed % upperBound;
    });
  }

  function sendMail(mail: Omit<SentMail, "link">) {
    const link = `https://api.tanren.test/auth/link?code=${mail.code}&lang=${mail.locale}`;
    mails.push({ ...mail, link });
  }

  function authenticate(tokenValue: string, now: number): Context["session"] {
    const token = tables.tokens.get(tokenValue);
    if (!token || token.expiresAt <= now) return undefined;
    token.expiresAt = now + TOKEN_LIFETIME_MS;
    return { token, tokenValue, user: tables.users.get(token.userId)! };
  }

  /** Processes a request synchronously, without faults. */
  function handleRequest(url: string, init: RequestInit = {}): Response {
    const match = matchRoute(init.method ?? "GET", url);
    const headers = parseHeaders(init.headers);
    const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
    const logEntry: (typeof requests)[number] = { route: match?.name, token, status: 200 };
    requests.push(logEntry);
    try {
      if (!match) throw new ProtocolError("not_found");
      const route: Route = ROUTES[match.name];
      const now = getTime();
      const session = authenticate(token ?? "", now);
      if (!session && !route.isPublic) throw new ProtocolError("unauthorized");
      logEntry.body = parseBody(init.body, headers, getMaxBodyBytes(route));
      const request = {
        params: route.params && parseRequestPart(route.params, match.params),
        query: route.query && parseRequestPart(route.query, match.query),
        body: route.body && parseRequestPart(route.body, logEntry.body),
      };
      const handle = handlers[match.name] as (request: unknown, context: Context) => unknown;
      const context = { tables, now, createId, createUnusedShareCode, sendMail, session };
      return createResponse(200, handle(request, context));
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      logEntry.status = error.status;
      return createResponse(error.status, error.toResponse());
    }
  }

  function takeFault(url: string, init: RequestInit): Fault {
    const route = faults.length > 0 && matchRoute(init.method ?? "GET", url)?.name;
    const fault = faults.find((item) => item.count !== 0 && (!item.route || item.route === route));
    if (fault?.count !== undefined) fault.count -= 1;
    return fault ?? {};
  }

  async function fetch(input: RequestInfo | URL, init: RequestInit = {}): Promise<Response> {
    const url = String(input);
    const { delay, error, drop } = takeFault(url, init);
    if (delay !== undefined) await waitForDelay(delay, init.signal);
    if (drop === "request") throw new TypeError("Network request failed");
    if (error) {
      const protocolError = new ProtocolError(error);
      return createResponse(protocolError.status, protocolError.toResponse());
    }
    const response = handleRequest(url, init);
    if (drop === "response") throw new TypeError("Network request failed");
    return response;
  }

  return {
    fetch,
    handleRequest,
    mails,
    /** The requests that were processed, oldest first. */
    requests,
    addFault: (fault: Fault) => void faults.push({ ...fault }),
    clearFaults: () => void (faults = []),
    revokeAllTokens: () => tables.tokens.clear(),
    /** The live tables, for assertions. */
    getTables: () => tables,
    createSnapshot: () => cloneDeep(tables),
    restoreSnapshot: (snapshot: Tables) => void (tables = cloneDeep(snapshot)),
  };
}

function createIdSequence() {
  let count = 0;
  return () => `00000000-0000-4000-a000-${(++count).toString(16).padStart(12, "0")}`;
}

function waitForDelay(delay: number | Promise<unknown>, signal: RequestInit["signal"]) {
  return new Promise((resolve, reject) => {
    const timer = typeof delay === "number" ? setTimeout(resolve, delay) : undefined;
    if (typeof delay !== "number") delay.then(resolve, reject);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(Object.assign(new Error("The operation was aborted."), { name: "AbortError" }));
    });
  });
}

/** A stream-free subset of `Response`, which is faster and works under fake timers. */
function createResponse(status: number, body: unknown): Response {
  const text = JSON.stringify(body);
  const headers = new Map([["content-type", "application/json; charset=utf-8"]]);
  if (status === 429) headers.set("retry-after", "60");
  return {
    ok: status === 200,
    status,
    headers: { get: (name: string) => headers.get(name.toLowerCase()) ?? null },
    text: async () => text,
    json: async () => JSON.parse(text),
  } as Response;
}
