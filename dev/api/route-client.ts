import {
  formatRoutePath,
  ROUTES,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from "@/protocol/routes";

export type Target = { url: string; fetch?: typeof fetch };

/** A client for seeding, tests and benchmarks. It sends its input unvalidated. */
export function createRouteClient(target: Target, token?: string) {
  /** Sends any request with the client's token. */
  function sendRaw(path: string, init: RequestInit & { headers?: Record<string, string> } = {}) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...init.headers };
    return (target.fetch ?? fetch)(`${target.url}${path}`, { ...init, headers });
  }

  /** Resolves with the response, whatever its status. */
  async function send<Name extends RouteName>(name: Name, request?: RouteRequest<Name>) {
    const { body, ...urlParts } = (request ?? {}) as { body?: unknown };
    const response = await sendRaw(formatRoutePath(name, urlParts), {
      method: ROUTES[name].method,
      headers: body === undefined ? {} : { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  /** Resolves with the body of a success, and rejects on any other status. */
  async function call<Name extends RouteName>(name: Name, request?: RouteRequest<Name>) {
    const { status, body } = await send(name, request);
    if (status !== 200) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as RouteResponse<Name>;
  }

  return { sendRaw, send, call };
}
