import { getDefaultDisplayName, isPasswordResetAllowed, type Profile } from "@/protocol/accounts";
import { ProtocolError } from "@/protocol/errors";
import { MAGIC_CODE_LIFETIME_MS, TOKEN_LIFETIME_MS } from "@/protocol/limits";
import { removeAuthor } from "@/protocol/remove-author";

import { deleteWhere, type Context, type Handlers, type Tables, type User } from "./tables";
import { deleteWordbook, revokeGrant } from "./wordbook-handlers";

function toProfile(user: User): Profile {
  const { userId, displayName, shareCode, email, isEmailConfirmed } = user;
  const hasPassword = user.password !== undefined;
  return { userId, displayName, shareCode, email, hasPassword, isEmailConfirmed };
}

function findUserByEmail(tables: Tables, email: string) {
  return [...tables.users.values()].find((user) => user.email === email);
}

function createUser(
  context: Context,
  fields: { email: string; password?: string; displayName?: string },
) {
  const userId = context.createId();
  const user: User = {
    userId,
    email: fields.email,
    password: fields.password,
    displayName: fields.displayName ?? getDefaultDisplayName(userId),
    shareCode: context.createUnusedShareCode(),
    isEmailConfirmed: false,
    friends: new Map(),
  };
  context.tables.users.set(userId, user);
  return user;
}

function createSession(
  context: Context,
  user: User,
  previousUserId?: string,
  linkVerifiedAt?: number,
) {
  const token = `token-${context.createId()}`;
  const expiresAt = context.now + TOKEN_LIFETIME_MS;
  context.tables.tokens.set(token, { userId: user.userId, expiresAt, linkVerifiedAt });
  const isMissing = previousUserId !== undefined && !context.tables.users.has(previousUserId);
  return { token, profile: toProfile(user), missingUserId: isMissing ? previousUserId : undefined };
}

function sendMagicLink(context: Context, email: string, locale = "en") {
  const code = `code-${context.createId()}`;
  context.tables.magicCodes.set(code, { email, expiresAt: context.now + MAGIC_CODE_LIFETIME_MS });
  context.sendMail({ to: email, locale, code });
}

function inspectCode({ tables, now, session }: Context, code: string) {
  const magicCode = tables.magicCodes.get(code);
  if (!magicCode || magicCode.expiresAt <= now) throw new ProtocolError("invalid_magic_code");
  const user = findUserByEmail(tables, magicCode.email);
  const needsPassword = user !== undefined && !user.isEmailConfirmed && session?.user !== user;
  return { email: magicCode.email, user, needsPassword };
}

/** Removes the user's tokens, and their friends and grants in both directions. */
function revokeAccess(tables: Tables, user: User) {
  deleteWhere(tables.tokens, (token) => token.userId === user.userId);
  user.friends.clear();
  for (const otherUser of tables.users.values()) otherUser.friends.delete(user.userId);
  for (const wordbook of tables.wordbooks.values()) {
    const userIds = wordbook.ownerId === user.userId ? [...wordbook.grants.keys()] : [user.userId];
    for (const userId of userIds) revokeGrant(wordbook, userId);
  }
}

export const accountHandlers = {
  signUp({ body }, context) {
    if (findUserByEmail(context.tables, body.email)) throw new ProtocolError("email_taken");
    sendMagicLink(context, body.email, body.locale);
    return createSession(context, createUser(context, body), body.previousUserId);
  },

  logIn({ body }, context) {
    const user = findUserByEmail(context.tables, body.email);
    if (user?.password !== body.password) throw new ProtocolError("invalid_credentials");
    return createSession(context, user, body.previousUserId);
  },

  sendMagicLink({ body }, context) {
    sendMagicLink(context, body.email, body.locale);
    return {};
  },

  inspectCode({ body }, context) {
    const { email, needsPassword } = inspectCode(context, body.code);
    return { email, needsPassword };
  },

  verifyCode({ body }, context) {
    const { email, user: existingUser, needsPassword } = inspectCode(context, body.code);
    if (needsPassword && body.password !== undefined && body.password !== existingUser?.password) {
      throw new ProtocolError("wrong_password");
    }
    context.tables.magicCodes.delete(body.code);
    const user = existingUser ?? createUser(context, { email });
    const wasAccountReset = needsPassword && body.password === undefined;
    if (wasAccountReset) {
      revokeAccess(context.tables, user);
      user.password = undefined;
      user.shareCode = context.createUnusedShareCode();
    }
    user.isEmailConfirmed = true;
    const session = createSession(context, user, body.previousUserId, context.now);
    return { ...session, isNewAccount: !existingUser, wasAccountReset };
  },

  logOut(_, { tables, session }) {
    tables.tokens.delete(session.tokenValue);
    return {};
  },

  getProfile: (_, { session }) => ({ profile: toProfile(session.user) }),

  updateProfile({ body }, { session }) {
    session.user.displayName = body.displayName;
    return { profile: toProfile(session.user) };
  },

  rotateShareCode(_, { session, createUnusedShareCode }) {
    session.user.shareCode = createUnusedShareCode();
    return { profile: toProfile(session.user) };
  },

  setPassword({ body }, { tables, now, session: { user, token } }) {
    if (user.password !== undefined && !isPasswordResetAllowed(token.linkVerifiedAt, now)) {
      if (body.currentPassword === undefined) throw new ProtocolError("current_password_required");
      if (body.currentPassword !== user.password) throw new ProtocolError("wrong_password");
    }
    user.password = body.password;
    deleteWhere(tables.tokens, (other) => other.userId === user.userId && other !== token);
    return { profile: toProfile(user) };
  },

  deleteAccount(_, { tables, createId, session: { user } }) {
    revokeAccess(tables, user);
    deleteWhere(tables.magicCodes, ({ email }) => email === user.email);
    for (const wordbook of tables.wordbooks.values()) {
      if (wordbook.ownerId === user.userId) {
        deleteWordbook(tables, wordbook);
        continue;
      }
      const version = wordbook.commitIds.length + 1;
      const entries = removeAuthor([...wordbook.entries.values()], user.userId, version);
      for (const entry of entries) wordbook.entries.set(entry.id, entry);
      if (entries.length > 0) wordbook.commitIds.push(createId());
    }
    tables.users.delete(user.userId);
    return {};
  },

  listFriends(_, { tables, session }) {
    const friends = [...session.user.friends].map(([userId, addedAt]) => {
      return { userId, displayName: tables.users.get(userId)!.displayName, addedAt };
    });
    return { friends };
  },

  addFriend({ body }, { tables, now, session: { user } }) {
    const friend = [...tables.users.values()].find(({ shareCode }) => shareCode === body.shareCode);
    if (!friend) throw new ProtocolError("share_code_not_found");
    if (friend === user) throw new ProtocolError("own_share_code");
    const addedAt = user.friends.get(friend.userId) ?? new Date(now).toISOString();
    user.friends.set(friend.userId, addedAt);
    return { friend: { userId: friend.userId, displayName: friend.displayName, addedAt } };
  },

  removeFriend({ params, query }, { tables, session: { user } }) {
    if (query.addedAt !== undefined && query.addedAt !== user.friends.get(params.userId)) return {};
    if (!user.friends.delete(params.userId)) return {};
    for (const wordbook of tables.wordbooks.values()) {
      if (wordbook.ownerId === user.userId) revokeGrant(wordbook, params.userId);
    }
    return {};
  },
} satisfies Partial<Handlers>;
