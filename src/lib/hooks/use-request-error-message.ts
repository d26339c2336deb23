import type { SerializedError } from "@reduxjs/toolkit";
import { useTranslation } from "react-i18next";
import type { RequestError, RequestErrorCode } from "@/src/lib/sync/api-client";

const MESSAGE_KEYS = {
  offline: "offline",
  signed_out: "signedOut",
  unauthorized: "signedOut",
  invalid_response: "unexpectedResponse",
  storage_failed: "storageFailed",
  invalid_request: "invalidInput",
  invalid_magic_code: "invalidLink",
  invalid_credentials: "invalidCredentials",
  wrong_password: "wrongPassword",
  current_password_required: "currentPasswordRequired",
  email_taken: "emailTaken",
  own_share_code: "ownShareCode",
  share_code_not_found: "shareCodeNotFound",
  not_a_friend: "notAFriend",
  forbidden: "forbidden",
  grants_changed: "grantsChanged",
  body_too_large: "tooLarge",
  rate_limited: "rateLimited",
  not_found: "unexpected",
  unsupported_media_type: "unexpected",
  internal_error: "unavailable",
  service_unavailable: "unavailable",
} as const satisfies Record<RequestErrorCode, string>;

/** RTK Query reports an exception inside a query as a `SerializedError`. */
export type QueryError = RequestError | SerializedError;

function isRequestError(error: QueryError): error is RequestError {
  return error.code !== undefined && error.code in MESSAGE_KEYS;
}

/**
 * Returns the function that describes a failed request. Its "offline" message does not promise a
 * later sync: for a change that is queued, show `common.offline` instead.
 */
export function useRequestErrorMessage(): (error: QueryError) => string {
  const { t } = useTranslation();

  return function getErrorMessage(error) {
    if (!isRequestError(error)) return t("account.requestError.unexpected");
    if (error.code === "rate_limited" && error.retryAfterSeconds) {
      const count = Math.ceil(error.retryAfterSeconds / 60);
      return t("account.requestError.retryAfter", { count });
    }
    return t(`account.requestError.${MESSAGE_KEYS[error.code]}`);
  };
}
