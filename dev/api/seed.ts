import { randomUUID } from "node:crypto";

import type { Session } from "@/protocol/accounts";

import { createRouteClient } from "./route-client";
import type { ReceivedMail } from "./smtp-inbox";
import { LOGINS } from "./test-logins";

type Word = [headword: string, meaning: string, example: string];

const OWNER_WORDS: Word[] = [
  ["reimburse", "払い戻す", "The company will reimburse your travel expenses."],
  ["tentative", "仮の、暫定的な", "We have set a tentative date for the launch."],
  ["itinerary", "旅程", "Your itinerary is attached to this message."],
  ["warranty", "保証、保証書", "The printer comes with a two-year warranty."],
];
const EDITOR_WORDS: Word[] = [
  ["subsidiary", "子会社", "The firm opened a subsidiary in Singapore."],
  ["adjacent", "隣接した", "Parking is available in the adjacent building."],
];

/** Creates the accounts of `LOGINS`. The wordbook is created only together with all of them. */
export async function seedAccounts(url: string, mails: ReceivedMail[]) {
  const [owner, editor, reader] = await Promise.all(
    LOGINS.map((login) => signUp(url, login, mails)),
  );
  if (!owner || !editor || !reader) return;

  const params = { id: randomUUID() };
  await addWords(owner, params.id, OWNER_WORDS);
  for (const { shareCode } of [editor, reader])
    await owner.call("addFriend", { body: { shareCode } });
  const grants = [
    { userId: editor.userId, role: "edit" as const },
    { userId: reader.userId, role: "read" as const },
  ];
  await owner.call("setGrants", { params, body: { grantsVersion: 0, grants } });
  await addWords(editor, params.id, EDITOR_WORDS);
}

/** Returns `undefined` if the account exists. */
async function signUp(url: string, login: (typeof LOGINS)[number], mails: ReceivedMail[]) {
  const response = await createRouteClient({ url }).send("signUp", { body: login });
  if (response.status === 409) return undefined;
  if (response.status !== 200)
    throw new Error(`signUp of ${login.email} answered ${response.status}`);

  const { token, profile }: Session = response.body;
  const client = createRouteClient({ url }, token);
  const code = mails.find(({ to }) => to === login.email)?.code ?? "";
  await client.call("verifyCode", { body: { code } });
  return { ...client, ...profile };
}

function addWords(client: ReturnType<typeof createRouteClient>, id: string, words: Word[]) {
  const mutations = words.map(([headword, meaning, example]) => ({
    mutationId: randomUUID(),
    type: "upsert" as const,
    baseVersion: 0,
    entryId: randomUUID(),
    updatedAt: new Date().toISOString(),
    entry: { source: "manual" as const, headword, meaning, example },
  }));
  return client.call("syncWordbook", {
    params: { id },
    body: { clientId: "seed", since: 0, shouldCreate: true, name: "Study group", mutations },
  });
}
