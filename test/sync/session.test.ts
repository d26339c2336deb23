import { setImmediate } from "node:timers/promises";
import { selectIsSessionExpired, selectIsSignedIn } from "@/src/lib/store/session-slice";
import { selectPendingCount } from "@/src/lib/store/wordbook-selectors";
import { deleteAccount, updateDisplayName } from "@/src/lib/sync/account";
import { cloudApi } from "@/src/lib/sync/cloud-api";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { signOut } from "@/src/lib/sync/session";
import { inspectMagicLink, sendMagicLink, signIn, verifyMagicLink } from "@/src/lib/sync/sign-in";
import { syncWordbook } from "@/src/lib/sync/sync-wordbook";
import {
  createGate,
  createSharedWordbook,
  createTestDevice,
  PASSWORD,
  restartDevice,
  syncDevices,
  type TestDevice,
} from "./test-device";

async function requestMail(device: TestDevice, email: string) {
  await device.dispatch(sendMagicLink(email));
  return device.cloud.server.mails.at(-1)!;
}

test("stays signed in over a restart", async () => {
  const device = await createTestDevice();

  await device.signUp("Aiko");

  expect((await restartDevice(device)).getProfile().displayName).toBe("Aiko");
});

test("keeps the token only in secure storage", async () => {
  const device = await createTestDevice();

  await device.signUp("Aiko");

  const token = device.getState().session.token!;
  expect([...device.services.secureStorage.items.values()].join()).toContain(token);
  expect([...device.services.storage.items.values()].join()).not.toContain(token);
});

test("starts signed out when a kill stored the new token but not the new profile", async () => {
  const { member } = await createSharedWordbook();
  member.services.storage.killAfterWrites(0);

  await member.signIn("Aiko");

  expect(selectIsSignedIn((await restartDevice(member)).getState())).toBe(false);
});

test("stays signed in after a wrong password for another account", async () => {
  const { member } = await createSharedWordbook();

  const result = await member.dispatch(signIn({ email: "aiko@example.com", password: "wrong" }));

  expect(result.error?.code).toBe("invalid_credentials");
  expect(member.getProfile().displayName).toBe("Ben");
});

test("revokes the token on sign-out", async () => {
  const device = await createTestDevice();
  await device.signUp("Aiko");

  await device.dispatch(signOut());

  expect(device.cloud.server.getTables().tokens.size).toBe(0);
});

test("hides the wordbooks of others on sign-out and keeps one's own editable", async () => {
  const { owner, member, id } = await createSharedWordbook();

  await owner.dispatch(signOut());
  await member.dispatch(signOut());

  expect(member.getNames()).toEqual([]);
  expect(await owner.editMeaning(id, "budget", "new")).toBe("saved");
});

test("signs out on a 401 and sends the outbox when the same user signs in", async () => {
  const { owner, member, server, id } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "new");
  server.addFault({ error: "unauthorized", count: 1 });
  await syncDevices(member);
  expect(selectIsSessionExpired(member.getState())).toBe(true);

  await member.signIn("Ben");
  await syncDevices(member, owner);

  expect(owner.getEntry(id, "budget").meaning).toBe("new");
});

test("ignores a 401 for a token that is no longer current", async () => {
  const { member, server, id } = await createSharedWordbook();
  const gate = createGate();
  server.addFault({ route: "getChanges", delay: gate.promise, error: "unauthorized", count: 1 });
  const sync = member.dispatch(syncWordbook(id));
  await setImmediate();
  await member.signIn("Ben");

  gate.open();
  await sync;

  expect(selectIsSignedIn(member.getState())).toBe(true);
});

test("shows and sends nothing of the first user's after another user signs in", async () => {
  const { owner: device, server, id } = await createSharedWordbook();
  await device.editMeaning(id, "budget", "unsent");
  await device.dispatch(signOut());
  await device.signIn("Ben");
  server.requests.length = 0;

  await syncDevices(device);
  await device.dispatch(syncWordbook(id));

  expect(device.getNames()).toEqual([]);
  expect(device.getEntries(id)).toEqual([]);
  expect(selectPendingCount(device.getState())).toBe(0);
  expect(server.requests.map(({ route }) => route)).toEqual(["listWordbooks"]);
});

test("drops the first user's cached queries when another user signs in", async () => {
  const { owner: device } = await createSharedWordbook();
  const selectFriends = () => cloudApi.endpoints.friends.select()(device.getState()).data;
  await device.dispatch(cloudApi.endpoints.friends.initiate());
  expect(selectFriends()).toMatchObject([{ displayName: "Ben" }]);

  await device.signIn("Ben");

  expect(selectFriends()).toBeUndefined();
});

test("keeps two users' copies of one wordbook apart on one phone", async () => {
  const { owner: device, id } = await createSharedWordbook();
  await device.editMeaning(id, "budget", "unsent");

  await device.signIn("Ben");
  await device.dispatch(downloadWordbook(id));
  expect(await device.getMeaningsByName("Weak")).toEqual(["予算", "仮の", "請求書"]);
  await device.signIn("Aiko");

  expect(await device.getMeaningsByName("Weak")).toEqual(["unsent", "仮の", "請求書"]);
});

test("keeps a wordbook that no account has owned when another user signs in", async () => {
  const { member } = await createSharedWordbook();
  await member.createWordbook("Notes");

  await member.signIn("Aiko");

  expect(member.getNames()).toEqual(["Notes"]);
});

test("signs in with a pasted magic link", async () => {
  const device = await createTestDevice();
  const { link } = await requestMail(device, " Aiko@Example.com ");

  const { data } = await device.dispatch(inspectMagicLink(`Open <${link}> to sign in`));
  await device.dispatch(verifyMagicLink({ code: data!.code }));

  expect(device.getProfile().email).toBe("aiko@example.com");
});

test("finds the code in a link that a mail service wrapped in a redirect", async () => {
  const device = await createTestDevice();
  const { link, code } = await requestMail(device, "aiko@example.com");
  const redirectUrl = `https://mail.example.com/redirect?url=${encodeURIComponent(link)}&data=1`;

  const { data } = await device.dispatch(inspectMagicLink(redirectUrl));

  expect(data?.code).toBe(code);
});

test("reports that a link would switch to an unconfirmed account", async () => {
  const { member } = await createSharedWordbook();
  const { code } = await requestMail(member, "aiko@example.com");

  const { data } = await member.dispatch(inspectMagicLink(code));

  expect(data).toMatchObject({ isAccountSwitch: true, needsPassword: true });
});

test.each([
  [PASSWORD, false],
  [undefined, true],
])(
  "reports for the password %j that the account's reset is %j",
  async (password, wasAccountReset) => {
    const { member } = await createSharedWordbook();
    const { code } = await requestMail(member, "aiko@example.com");

    const { data } = await member.dispatch(verifyMagicLink({ code, password }));

    expect(data).toEqual({ isNewAccount: false, wasAccountReset });
  },
);

test("keeps a new display name over a restart", async () => {
  const { owner } = await createSharedWordbook();

  await owner.dispatch(updateDisplayName("あいこ"));

  expect((await restartDevice(owner)).getProfile().displayName).toBe("あいこ");
});

test("keeps the owner's wordbook as a local one after the account is deleted", async () => {
  const { owner, id } = await createSharedWordbook();

  await owner.dispatch(deleteAccount());
  await owner.signUp("Chika");

  expect(owner.getStatus(id)).toBe("local");
  expect(owner.getHeadwords(id)).toEqual(["budget", "tentative", "invoice"]);
});

test("keeps only a member's unsent text after the account is deleted", async () => {
  const { member, id } = await createSharedWordbook();
  await member.editMeaning(id, "budget", "unsent");

  await member.dispatch(deleteAccount());

  expect((await restartDevice(member)).getNames()).toEqual(["Weak (unsent changes)"]);
});
