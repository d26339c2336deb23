import { z } from "zod";

import { createRequiredTextSchema, createStringSchema, idSchema, isStorableText } from "./fields";
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  PASSWORD_RESET_WINDOW_MS,
} from "./limits";
import { shareCodeSchema } from "./share-code";

/** Uses the HTML pattern, which accepts the consecutive dots of Japanese carrier addresses. */
export const emailSchema = createStringSchema()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .min(1, { error: "required", abort: true })
  .max(MAX_EMAIL_LENGTH, { error: "too_long", abort: true })
  .regex(z.regexes.html5Email, { error: "invalid_email", abort: true })
  .regex(/@.+\./, "invalid_email");

/** A password to compare with the stored one. */
export const passwordSchema = createStringSchema()
  .normalize("NFKC")
  .min(1, { error: "required", abort: true })
  .max(MAX_PASSWORD_LENGTH, "too_long")
  .refine(isStorableText, "invalid_character");
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, "too_short");
export const displayNameSchema = createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH);
export const magicCodeSchema = createRequiredTextSchema(128);

/** The language of a mail or page. */
export const localeSchema = z.enum(["en", "ja"]);
export type Locale = z.infer<typeof localeSchema>;

/** The signed-in user's own account. Other users see only `userId` and `displayName`. */
export const profileSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  shareCode: z.string(),
  email: z.string(),
  hasPassword: z.boolean(),
  isEmailConfirmed: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** `previousUserId` is the account whose data the device shows before the sign-in. */
const sessionRequestSchema = z.object({ previousUserId: idSchema.optional() });

export const signUpRequestSchema = sessionRequestSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema.optional(),
  locale: localeSchema.optional(),
});
export const logInRequestSchema = sessionRequestSchema.extend({
  email: emailSchema,
  password: passwordSchema,
});
export const sessionSchema = z.object({
  token: z.string(),
  profile: profileSchema,
  /** The request's `previousUserId`, if no such account exists. */
  missingUserId: z.string().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional(),
});
export const inspectCodeRequestSchema = z.object({ code: magicCodeSchema });
export const inspectCodeResponseSchema = z.object({
  email: z.string(),
  /** Verifying without the account's password would reset the unconfirmed account. */
  needsPassword: z.boolean(),
});
export const verifyCodeRequestSchema = sessionRequestSchema.extend({
  code: magicCodeSchema,
  password: passwordSchema.optional(),
});
export const verifyCodeResponseSchema = sessionSchema.extend({
  isNewAccount: z.boolean(),
  /** The password, other tokens, friends and grants were cleared and the share code rotated. */
  wasAccountReset: z.boolean(),
});

export const profileResponseSchema = z.object({ profile: profileSchema });
export const updateProfileRequestSchema = z.object({ displayName: displayNameSchema });
export const setPasswordRequestSchema = z.object({
  password: newPasswordSchema,
  currentPassword: passwordSchema.optional(),
});

export const friendSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  addedAt: z.string(),
});
export type Friend = z.infer<typeof friendSchema>;
export const addFriendRequestSchema = z.object({ shareCode: shareCodeSchema });

/** Derived from `userId`, because other users must not learn any part of the e-mail address. */
export function getDefaultDisplayName(userId: string): string {
  return `Learner ${userId.slice(-4).toUpperCase()}`;
}

/** `linkVerifiedAt` is the time at which a magic link issued the token, in epoch milliseconds. */
export function isPasswordResetAllowed(linkVerifiedAt: number | undefined, now: number): boolean {
  return linkVerifiedAt !== undefined && now - linkVerifiedAt < PASSWORD_RESET_WINDOW_MS;
}
