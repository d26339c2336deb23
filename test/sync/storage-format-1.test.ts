import { selectRecentHeadwords } from "@/src/lib/store/dictionary-slice";
import {
  selectAnswerTotals,
  selectLastScore,
  selectReviewSource,
} from "@/src/lib/store/progress-selectors";
import { exportProgress } from "@/src/lib/store/progress-thunks";
import { selectIsSignedIn } from "@/src/lib/store/session-slice";
import { selectSettings } from "@/src/lib/store/settings-slice";
import { selectHasUnreadableData, selectStorageStatus } from "@/src/lib/store/storage-slice";
import { selectDevice } from "@/src/lib/store/sync-slice";
import { selectWordbook } from "@/src/lib/store/wordbook-selectors";
import { loadEntries } from "@/src/lib/store/wordbook-thunks";
// Written by release 1.0.0. Never edit it: when a test here fails, add a migration.
import fixture from "@/test/fixtures/storage/format-1.json";
import { createTestCloud, createTestDevice, type TestDevice } from "./test-device";

const LOCAL_ID = "bcdcebf2-6ad0-401a-acc5-7d7ba4f7d00d";
const CLOUD_ID = "85cf139a-667f-44ca-82ce-1f2001fe7247";
const RECOVERY_ID = "c550837c-a913-4ad7-8ff2-bfc6533be44c";

function serializeValues(values: object) {
  return new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
}

let device: TestDevice;
beforeEach(async () => {
  device = await createTestDevice(createTestCloud(), {
    items: serializeValues(fixture.items),
    secureItems: serializeValues(fixture.secureItems),
  });
  for (const id of [LOCAL_ID, CLOUD_ID, RECOVERY_ID]) await device.dispatch(loadEntries(id));
});

test("starts without unreadable data", () => {
  expect(selectStorageStatus(device.getState())).toBe("ready");
  expect(selectHasUnreadableData(device.getState())).toBe(false);
});

test("keeps the settings", () => {
  expect(selectSettings(device.getState())).toMatchObject(fixture.items.settings);
});

test("keeps the recent searches", () => {
  expect(selectRecentHeadwords(device.getState())).toEqual(["budget", "accept"]);
});

test("keeps the client id and the time of the last sync", () => {
  expect(selectDevice(device.getState())).toMatchObject(fixture.items.device);
});

test("keeps the user signed in", () => {
  expect(selectIsSignedIn(device.getState())).toBe(true);
  expect(device.getProfile()).toMatchObject(fixture.items.account);
});

test.each([
  [LOCAL_ID, fixture.items[`chunk/${LOCAL_ID}/2/summary`]],
  [CLOUD_ID, fixture.items[`chunk/${CLOUD_ID}/16/summary`]],
  [RECOVERY_ID, fixture.items[`chunk/${RECOVERY_ID}/17/summary`]],
])("keeps the summary of wordbook %s", (id, expected) => {
  expect(selectWordbook(device.getState(), id)).toMatchObject(expected);
});

test.each([
  [LOCAL_ID, fixture.items[`chunk/${LOCAL_ID}/2/0`]],
  [CLOUD_ID, fixture.items[`chunk/${CLOUD_ID}/16/0`]],
  [RECOVERY_ID, fixture.items[`chunk/${RECOVERY_ID}/17/0`]],
])("keeps the entries and the outbox of wordbook %s", (id, expected) => {
  expect(device.getState().wordbooks.contentsById[id]).toMatchObject(expected);
});

test("shows a cloud wordbook with its unsent changes", () => {
  expect(device.getHeadwords(CLOUD_ID)).toEqual(["itinerary", "reimburse", "tentative", "invoice"]);
});

test("keeps the notices", () => {
  expect(device.getNotices()).toMatchObject([
    { type: "changes_recovered", recoveryWordbookId: RECOVERY_ID },
    { type: "text_replaced", headword: "itinerary", userName: "Ken" },
  ]);
});

test("keeps the last score of a group", () => {
  expect(selectLastScore(device.getState(), "level", "600-3")).toBe(67);
});

test("keeps the test records of the journal, the snapshot and the history", async () => {
  expect((await device.dispatch(exportProgress())).testRecords).toHaveLength(12);
});

test("keeps the answer counts", () => {
  expect(selectAnswerTotals(device.getState())).toMatchObject({ answerCount: 3, correctCount: 2 });
});

test("keeps the review schedules", () => {
  const { items } = selectReviewSource(device.getState(), Date.parse("2027-02-01T12:00:00Z"));

  expect(items.map(({ headword }) => headword).sort()).toEqual([
    "evaluate",
    "personnel",
    "prescription",
  ]);
});
