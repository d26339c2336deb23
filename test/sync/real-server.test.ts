import { selectEntriesStatus } from "@/src/lib/store/wordbook-selectors";
import { deleteAccount } from "@/src/lib/sync/account";
import { backUpAll, restoreAll } from "@/src/lib/sync/transfer";
import { startTestServer, type TestServer } from "@/test/server/support/start-test-server";
import {
  createSharedWordbook,
  createTestCloud,
  createTestDevice,
  createTexts,
  restartDevice,
  syncDevices,
} from "./test-device";

let server: TestServer;
let shared: Awaited<ReturnType<typeof createSharedWordbook>>;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// The devices reach the real server and PostgreSQL over HTTP.
beforeEach(async () => {
  const cloud = createTestCloud();
  cloud.server.fetch = (url, init) =>
    fetch(String(url).replace("https://api.test", server.url), init);
  shared = await createSharedWordbook({ cloud, texts: createTexts(600) });
});
afterEach(() =>
  Promise.all([shared.owner, shared.member].map((device) => device.dispatch(deleteAccount()))),
);

test("restores a compressed upload of several batches on a new phone", async () => {
  const { cloud, owner, id } = shared;
  await owner.dispatch(backUpAll());
  const newPhone = await createTestDevice(cloud);
  await newPhone.signIn("Aiko");

  await newPhone.dispatch(restoreAll());

  expect(newPhone.getHeadwords(id)).toEqual(createTexts(600).map(({ headword }) => headword));
});

test("flags an edit against a deletion", async () => {
  const { owner, member, id } = shared;
  await owner.deleteWord(id, "word 1");
  await member.editMeaning(id, "word 1", "edited");

  await syncDevices(owner, member, owner);

  expect(owner.getEntry(id, "word 1")).toMatchObject({ meaning: "edited", hasConflict: true });
});

test("recovers unsent text after a revocation", async () => {
  const { member, id, setMemberRole } = shared;
  await member.editMeaning(id, "word 1", "unsent");
  await setMemberRole("none");

  await syncDevices(member);

  expect(member.getNames()).toEqual(["Weak (unsent changes)"]);
});

test("recognizes an unchanged wordbook from the list", async () => {
  const owner = await restartDevice(shared.owner);

  await syncDevices(owner);

  expect(selectEntriesStatus(owner.getState(), shared.id)).toBe("loading");
});
