import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { recordTest } from "@/src/lib/store/progress-thunks";
import { selectQuizRun } from "@/src/lib/store/quiz-slice";
import { startQuiz } from "@/src/lib/store/quiz-thunks";
import { deleteAccount } from "@/src/lib/sync/account";
import { downloadWordbook } from "@/src/lib/sync/download-wordbook";
import { setGrant } from "@/src/lib/sync/grants";
import {
  createGate,
  createSharedWordbook,
  createTestCloud,
  createTestDevice,
  createTexts,
  syncDevices,
  type TestDevice,
} from "./test-device";

function startTypingTest(device: TestDevice) {
  const source = { scope: "wordbook", scopeId: "id", title: "Weak" } as const;
  device.dispatch(
    startQuiz(
      { ...source, items: createTexts(3) },
      { type: 3, choiceCount: 4, order: "sequential" },
    ),
  );
}

describe("a new account with the address of one that no longer exists", () => {
  test("keeps the wordbook and its unsent text when the deletion's response was lost", async () => {
    const { owner, server, id } = await createSharedWordbook();
    await owner.editMeaning(id, "budget", "unsent");
    server.addFault({ route: "deleteAccount", drop: "response", count: 1 });
    await owner.dispatch(deleteAccount());
    await syncDevices(owner);

    await owner.signUp("Aiko");

    expect(await owner.getMeaningsByName("Weak")).toEqual(["unsent", "仮の", "請求書"]);
  });

  test("keeps the wordbook as a local one when a database restore dropped the account", async () => {
    const cloud = createTestCloud();
    const snapshot = cloud.server.createSnapshot();
    const { owner, id } = await createSharedWordbook({ cloud });
    cloud.server.restoreSnapshot(snapshot);
    await syncDevices(owner);

    await owner.signUp("Aiko");

    expect([owner.getNames(), owner.getStatus(id)]).toEqual([["Weak"], "local"]);
  });

  test("still signs up when the old progress cannot be read", async () => {
    const { owner, server } = await createSharedWordbook();
    server.addFault({ route: "deleteAccount", drop: "response", count: 1 });
    await owner.dispatch(deleteAccount());
    owner.services.storage.failReads();

    expect(await owner.signUp("Aiko")).toEqual({ data: null });
  });

  test("keeps the test scores when another phone deleted the account", async () => {
    const { owner, cloud, id } = await createSharedWordbook();
    owner.dispatch(
      recordTest({
        id: "11111111-1111-4111-8111-111111111111",
        scope: "wordbook",
        scopeId: id,
        title: "Weak",
        type: 3,
        choices: 0,
        total: 4,
        correct: 3,
        missedIds: ["budget"],
        takenAt: "2027-01-15T11:00:00.000Z",
      }),
    );
    const otherPhone = await createTestDevice(cloud);
    await otherPhone.signIn("Aiko");
    await otherPhone.dispatch(deleteAccount());

    await owner.signUp("Aiko");

    expect(selectLastScore(owner.getState(), "wordbook", id)).toBe(75);
  });
});

describe("a new account with another address than one that no longer exists", () => {
  async function deleteOnOtherPhone(device: TestDevice) {
    const otherPhone = await createTestDevice(device.cloud);
    await otherPhone.signIn(device.getProfile().displayName);
    await otherPhone.dispatch(deleteAccount());
  }

  test("keeps the old account's own wordbook as a local one", async () => {
    const { owner, id } = await createSharedWordbook();
    await deleteOnOtherPhone(owner);

    await owner.signUp("Chika");

    expect([owner.getNames(), owner.getStatus(id)]).toEqual([["Weak"], "local"]);
  });

  test("sees neither a friend's wordbook nor its unsent text", async () => {
    const { member, id } = await createSharedWordbook();
    await member.editMeaning(id, "budget", "unsent");
    await deleteOnOtherPhone(member);

    await member.signUp("Chika");

    expect(member.getNames()).toEqual([]);
  });
});

test("ends the first user's running test when another user signs in", async () => {
  const { owner } = await createSharedWordbook();
  startTypingTest(owner);

  await owner.signIn("Ben");

  expect(selectQuizRun(owner.getState())).toBeUndefined();
});

test("keeps a running test over the phone's first sign-in", async () => {
  const device = await createTestDevice();
  startTypingTest(device);

  await device.signUp("Aiko");

  expect(selectQuizRun(device.getState())?.questions).toHaveLength(3);
});

test("does not send the first user's queued grant change with the next user's token", async () => {
  const { owner, member, server, id } = await createSharedWordbook();
  const { userId } = member.getProfile();
  const gate = createGate();
  server.addFault({ route: "listWordbooks", delay: gate.promise, count: 1 });
  const changes = [
    owner.dispatch(setGrant(id, userId, "read")),
    owner.dispatch(setGrant(id, userId, "none")),
  ];
  await owner.signIn("Ben");
  server.requests.length = 0;

  gate.open();
  await Promise.all(changes);

  expect(server.requests.filter(({ route }) => route === "setGrants")).toEqual([]);
});

test("keeps the first user's notice when the next user downloads the same wordbook", async () => {
  const { member, id, setMemberRole } = await createSharedWordbook();
  await setMemberRole("none");
  await syncDevices(member);
  await member.signIn("Aiko");
  await member.dispatch(downloadWordbook(id));

  await member.signIn("Ben");

  expect(member.getNotices()).toMatchObject([{ type: "access_removed" }]);
});
