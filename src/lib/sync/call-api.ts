import {
  ROUTES,
  type Route,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from "@/protocol/routes";
import { setIsOffline } from "@/src/lib/store/sync-slice";
import type { AppThunk } from "@/src/lib/store/thunk";
import { createFailure, sendRequest, type RequestResult } from "./api-client";
import { endSession } from "./session";

/**
 * Sends a request as the signed-in user and tracks the offline state. A 401 signs the user out.
 * The response is discarded when the session changed while the request was in flight.
 */
export function callApi<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
): AppThunk<Promise<RequestResult<RouteResponse<Name>>>> {
  return async (dispatch, getState, { services }) => {
    const { isPublic }: Route = ROUTES[name];
    const { token } = getState().session;
    if (!isPublic && token === undefined) return createFailure("signed_out");

    const result = await sendRequest(services.network, name, request, token);
    const code = result.error?.code;
    // The client itself reports "invalid_request" without reaching the network.
    if (code !== "invalid_request") dispatch(setIsOffline(code === "offline"));
    if (isPublic) return result;

    if (getState().session.token !== token) return createFailure("signed_out");
    if (code !== "unauthorized") return result;
    await dispatch(endSession({ isExpired: true }));
    return createFailure("signed_out");
  };
}
