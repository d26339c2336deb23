import { ProtocolError } from "@/protocol/errors";

import type { Database } from "../database";
import type { MagicLinkMail } from "../mailer";
import { deleteMagicCode, getMagicCodeEmail, insertMagicCode } from "../repositories/magic-codes";
import { deleteToken, insertToken, type Session } from "../repositories/tokens";
import {
  createUnusedShareCode,
  findUser,
  insertUser,
  lockUserByEmail,
  toProfile,
  updateUser,
  type User,
} from "../repositories/users";
import { hashPassword, verifyPassword } from "../secrets";
import { revokeAccess } from "../services/accounts";
import type { Context, Handlers } from "./handlers";

export const authHandlers = {
  async signUp({ body: { email, password, displayName, locale, previousUserId } }, context) {
    if (await findUser(context.database, "email", email)) throw new ProtocolError("email_taken");
    const passwordHash = await hashPassword(password);
    // The mail goes first, so that an SMTP outage leaves no account and the request can be retried.
    await sendMagicLink(context, { email, locale, kind: "confirmationMail" });

    return context.database.transaction().execute(async (transaction) => {
      const user = await insertUser(transaction, { email, displayName, passwordHash });
      if (!user) throw new ProtocolError("email_taken");
      return createSession(transaction, user, { previousUserId });
    });
  },

  async logIn({ body: { email, password, previousUserId } }, { database }) {
    const passwordHash = (await findUser(database, "email", email))?.password_hash;
    const isCorrect = await verifyPassword(password, passwordHash);
    if (!isCorrect) throw new ProtocolError("invalid_credentials");

    return database.transaction().execute(async (transaction) => {
      const user = await lockUserByEmail(transaction, email);
      // The password can have changed while it was being verified.
      if (!user || user.password_hash !== passwordHash)
        throw new ProtocolError("invalid_credentials");
      return createSession(transaction, user, { previousUserId });
    });
  },

  async sendMagicLink({ body }, context) {
    await sendMagicLink(context, { ...body, kind: "signInMail" });
    return {};
  },

  async inspectCode({ body }, { database, session }) {
    const email = await getMagicCodeEmail(database, body.code);
    const user = await findUser(database, "email", email);
    return { email, needsPassword: user !== undefined && needsPassword(user, session) };
  },

  verifyCode: ({ body: { code, password, previousUserId } }, { database, session }) =>
    database.transaction().execute(async (transaction) => {
      const email = await getMagicCodeEmail(transaction, code);
      const isNewAccount = (await insertUser(transaction, { email })) !== undefined;
      const user = await lockUserByEmail(transaction, email);
      if (!user || !(await deleteMagicCode(transaction, code))) {
        throw new ProtocolError("invalid_magic_code");
      }

      const isUnproven = !isNewAccount && needsPassword(user, session);
      const wasAccountReset = isUnproven && password === undefined;
      if (wasAccountReset) {
        await resetAccount(transaction, user.id);
      } else if (isUnproven && !(await verifyPassword(password ?? "", user.password_hash))) {
        throw new ProtocolError("wrong_password");
      }
      const confirmedUser = await updateUser(transaction, user.id, { is_email_confirmed: true });
      const newSession = await createSession(transaction, confirmedUser, {
        previousUserId,
        isFromMagicLink: true,
      });
      return { ...newSession, isNewAccount, wasAccountReset };
    }),

  async logOut(_, { database, session }) {
    await deleteToken(database, session);
    return {};
  },
} satisfies Partial<Handlers>;

async function sendMagicLink({ database, mailer }: Context, mail: Omit<MagicLinkMail, "code">) {
  await mailer.sendMagicLink({ ...mail, code: await insertMagicCode(database, mail.email) });
}

async function createSession(
  database: Database,
  user: User,
  {
    previousUserId,
    isFromMagicLink = false,
  }: { previousUserId?: string; isFromMagicLink?: boolean },
) {
  const isMissing =
    previousUserId !== undefined && !(await findUser(database, "id", previousUserId));
  return {
    token: await insertToken(database, user.id, { isFromMagicLink }),
    profile: toProfile(user),
    missingUserId: isMissing ? previousUserId : undefined,
  };
}

/** Whoever created an unconfirmed account may not be the owner of its e-mail address. */
function needsPassword(user: User, session: Session | undefined): boolean {
  return !user.is_email_confirmed && session?.userId !== user.id;
}

async function resetAccount(transaction: Database, userId: string) {
  await revokeAccess(transaction, userId);
  const shareCode = await createUnusedShareCode(transaction);
  await updateUser(transaction, userId, { password_hash: null, share_code: shareCode });
}
