import { z } from "zod";

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_magic_code: 400,
  wrong_password: 400,
  current_password_required: 400,
  own_share_code: 400,
  not_a_friend: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  share_code_not_found: 404,
  email_taken: 409,
  grants_changed: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: "The request is invalid.",
  invalid_magic_code: "code is unknown, used or expired.",
  wrong_password: "The password does not match the account.",
  current_password_required: "currentPassword is required.",
  own_share_code: "shareCode belongs to the requesting user.",
  not_a_friend: "A userId in grants is not in the owner's friend list.",
  unauthorized: "The bearer token is missing, revoked or expired.",
  invalid_credentials: "email and password match no account.",
  forbidden: "The wordbook does not exist or the user's role does not allow this action.",
  not_found: "No route matches the method and path.",
  share_code_not_found: "shareCode matches no account.",
  email_taken: "email belongs to an existing account.",
  grants_changed: "grantsVersion is not the wordbook's current grantsVersion.",
  body_too_large: "body exceeds the size limit.",
  unsupported_media_type: "content-type must be application/json; content-encoding may be gzip.",
  rate_limited: "The rate limit is exceeded. Retry after the time in the Retry-After header.",
  internal_error: "The server failed to process the request.",
  service_unavailable: "The database or the mail server is unavailable.",
};

/** Every field schema uses one of these as its zod message, so that forms can translate it. */
export const issueCodeSchema = z.enum([
  "required",
  "too_short",
  "too_long",
  "too_many",
  "invalid_character",
  "invalid_email",
  "invalid_share_code",
  "invalid_value",
]);
export type IssueCode = z.infer<typeof issueCodeSchema>;

/** `path` is dot-separated, for example `mutations.3.entry.headword`. */
const validationIssueSchema = z.object({ path: z.string(), code: issueCodeSchema });
export type ValidationIssue = z.infer<typeof validationIssueSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    issues: z.array(validationIssueSchema).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal that a server sends as an `ErrorResponse` with `status`. */
export class ProtocolError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly issues?: ValidationIssue[];

  constructor(code: ErrorCode, options: { issues?: ValidationIssue[]; cause?: unknown } = {}) {
    const details = options.issues?.map((issue) => `${issue.path}: ${issue.code}`).join(", ");
    super(details ?? ERROR_MESSAGES[code], { cause: options.cause });
    this.name = "ProtocolError";
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.issues = options.issues;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, issues: this.issues } };
  }
}

export function getValidationIssues(error: z.ZodError): ValidationIssue[] {
  return error.issues.map((issue) => ({
    path: issue.path.join(".") || "body",
    code: issueCodeSchema.catch("invalid_value").parse(issue.message),
  }));
}

const MAX_REPORTED_ISSUE_COUNT = 100;

/** Parses one part of a request, or throws `invalid_request` with the offending fields. */
export function parseRequestPart<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = getValidationIssues(result.error).slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new ProtocolError("invalid_request", { issues });
}

/** The error for a body that is not valid JSON or not valid gzip. */
export function createMalformedBodyError(): ProtocolError {
  return new ProtocolError("invalid_request", {
    issues: [{ path: "body", code: "invalid_value" }],
  });
}
