import { randomUUID } from "node:crypto";

import { createRouteClient, type Target } from "@/dev/api/route-client";
import type { Session } from "@/protocol/accounts";

type Server = Target & { mails: { to: string; code: string }[] };

export type User = ReturnType<typeof toUser>;

export const PASSWORD = "correct horse";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function toUser(server: Target, { token, profile }: Session) {
  return { ...createRouteClient(server, token), ...profile, token };
}

export function getLastCode(server: Server, email: string) {
  return server.mails.findLast(({ to }) => to === email)!.code;
}

export async function requestCode(server: Server, email: string) {
  await createRouteClient(server).call("sendMagicLink", { body: { email } });
  return getLastCode(server, email);
}

/** Signs in by magic link, which creates a confirmed account for a new `email`. */
export async function signInByLink(server: Server, email = createEmail()) {
  const code = await requestCode(server, email);
  return toUser(server, await createRouteClient(server).call("verifyCode", { body: { code } }));
}

/** Creates an unconfirmed account with `PASSWORD`. */
export async function signUp(server: Server, displayName?: string) {
  const body = { email: createEmail(), password: PASSWORD, displayName };
  return toUser(server, await createRouteClient(server).call("signUp", { body }));
}

export function createUsers(server: Server, count: number) {
  return Promise.all(Array.from({ length: count }, () => signInByLink(server)));
}

/** The status and the error code of a response, for example `403 forbidden`, or `200`. */
export async function getResult(
  request: Promise<{ status: number; body: { error?: { code: string } } }>,
) {
  const { status, body } = await request;
  return body.error ? `${status} ${body.error.code}` : String(status);
}
