import type { TestRecord } from "@/protocol/progress";
import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { recordTest } from "@/src/lib/store/progress-thunks";
import { backUpAll, restoreAll, type TransferProgress } from "@/src/lib/sync/transfer";
import {
  createTestCloud,
  createTestDevice,
  createTexts,
  restartDevice,
  syncDevices,
} from "./test-device";

function createTestRecord(scopeId: string): TestRecord {
  return {
    id: "11111111-1111-4111-8111-111111111111",
    scope: "wordbook",
    scopeId,
    title: "A",
    type: 1,
    choices: 4,
    total: 4,
    correct: 3,
    missedIds: ["word 0"],
    takenAt: "2027-01-15T11:00:00.000Z",
  };
}

/** The old phone has backed up A, B, C and a test of A. The new phone is signed in and empty. */
async function createPhones() {
  const cloud = createTestCloud();
  const oldPhone = await createTestDevice(cloud);
  const newPhone = await createTestDevice(cloud);
  const testedId = await oldPhone.createWordbook("A", createTexts(4));
  await oldPhone.createWordbook("B", createTexts(2));
  await oldPhone.createWordbook("C");
  oldPhone.dispatch(recordTest(createTestRecord(testedId)));
  await oldPhone.signUp("Aiko");
  await oldPhone.dispatch(backUpAll());
  await newPhone.signIn("Aiko");
  return { ...cloud, oldPhone, newPhone, testedId };
}

test("ends with exactly 4 wordbooks and the scores after a backup of 1 and two restores", async () => {
  const { newPhone, testedId } = await createPhones();
  await newPhone.createWordbook("D", createTexts(1));

  await newPhone.dispatch(backUpAll());
  await newPhone.dispatch(restoreAll());
  await newPhone.dispatch(restoreAll());

  const restarted = await restartDevice(newPhone);
  expect(restarted.getNames()).toEqual(["A", "B", "C", "D"]);
  expect(selectLastScore(restarted.getState(), "wordbook", testedId)).toBe(75);
});

test("summarizes a restore", async () => {
  const { newPhone } = await createPhones();
  await newPhone.createWordbook("B");

  const { data } = await newPhone.dispatch(restoreAll());

  expect(data).toEqual({
    wordbookCount: 3,
    entryCount: 6,
    testRecordCount: 1,
    renamedNames: ["B (restored)"],
    failedNames: [],
  });
});

test("keeps the suffix of a name clash on this phone only", async () => {
  const { oldPhone, newPhone, testedId } = await createPhones();
  await newPhone.createWordbook("A");
  await newPhone.dispatch(restoreAll());
  await newPhone.editMeaning(testedId, "word 0", "new");

  await syncDevices(newPhone, oldPhone);

  expect(newPhone.getNames()).toEqual(["A", "A (restored)", "B", "C"]);
  expect(oldPhone.getNames()).toEqual(["A", "B", "C"]);
});

test("reports progress for each wordbook and for the study records", async () => {
  const { newPhone } = await createPhones();
  const reports: TransferProgress[] = [];

  await newPhone.dispatch(restoreAll((progress) => reports.push(progress)));

  expect(reports.map(({ completedCount }) => completedCount)).toEqual([0, 1, 2, 3, 4]);
  expect(reports.at(-1)).toEqual({ completedCount: 4, totalCount: 4 });
});

test("continues after one wordbook fails and names it", async () => {
  const { newPhone, server } = await createPhones();
  server.addFault({ route: "getChanges", error: "internal_error", count: 1 });

  const { data } = await newPhone.dispatch(restoreAll());

  expect(data).toMatchObject({ wordbookCount: 2, failedNames: ["C"] });
});

test("uploads no second copy after a lost response and a restart", async () => {
  const { newPhone, server } = await createPhones();
  await newPhone.createWordbook("D", createTexts(1));
  server.addFault({ route: "syncWordbook", drop: "response", count: 1 });
  await newPhone.dispatch(backUpAll());

  await (await restartDevice(newPhone)).dispatch(backUpAll());

  expect(server.getTables().wordbooks.size).toBe(4);
});

test("changes nothing when a backup starts offline", async () => {
  const { newPhone } = await createPhones();
  const id = await newPhone.createWordbook("D");
  newPhone.services.network.setConnected(false);

  const { error } = await newPhone.dispatch(backUpAll());

  expect(error?.code).toBe("offline");
  expect(newPhone.getStatus(id)).toBe("local");
});

test("hides the first user's scores after another user signs in", async () => {
  const { oldPhone, testedId } = await createPhones();

  await oldPhone.signUp("Ben");

  expect(selectLastScore(oldPhone.getState(), "wordbook", testedId)).toBeUndefined();
});
