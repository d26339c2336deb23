import type { RouteName, RouteRequest, RouteResponse, ROUTES } from "@/protocol/routes";

import type { Dependencies } from "../dependencies";
import type { Session } from "../repositories/tokens";

export type Context = Dependencies & { session?: Session };

/** One function for each route of the protocol. It receives validated input. */
export type Handlers = {
  [Name in RouteName]: (
    request: RouteRequest<Name>,
    context: (typeof ROUTES)[Name] extends { isPublic: true } ? Context : Required<Context>,
  ) => Promise<RouteResponse<Name>>;
};
