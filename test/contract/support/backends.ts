import type { Target } from "@/dev/api/route-client";
import { createFakeServer } from "@/test/fake-server/create-fake-server";
import { startTestServer } from "@/test/server/support/start-test-server";

export type Backend = Target & {
  mails: { to: string; code: string }[];
  /** Ages tokens and magic codes. */
  advanceTime(durationMs: number): Promise<void>;
  /** Returns a function that restores the wordbooks to their present state. */
  createRestorePoint(): Promise<() => Promise<void>>;
  stop(): Promise<void>;
};

const WORDBOOK_TABLES = ["wordbooks", "grants", "commits", "entries", "mutations"];

async function startRealBackend(): Promise<Backend> {
  const server = await startTestServer();
  let restorePointCount = 0;

  async function runOnTables(createStatement: (table: string) => string) {
    await server.database.query(WORDBOOK_TABLES.map(createStatement).join(";"));
  }

  async function createRestorePoint() {
    const suffix = ++restorePointCount;
    await runOnTables((table) => `create table ${table}_${suffix} as table ${table}`);
    return async () => {
      await server.database.query(`truncate ${WORDBOOK_TABLES.join(",")}`);
      await runOnTables((table) => `insert into ${table} table ${table}_${suffix}`);
    };
  }
  return { ...server, createRestorePoint };
}

async function startFakeBackend(): Promise<Backend> {
  let clockOffset = 0;
  const server = createFakeServer({ getTime: () => Date.now() + clockOffset });
  return {
    url: "https://api.tanren.test",
    fetch: server.fetch,
    mails: server.mails,
    advanceTime: async (durationMs) => void (clockOffset += durationMs),
    async createRestorePoint() {
      const snapshot = server.createSnapshot();
      return async () => server.restoreSnapshot(snapshot);
    },
    stop: async () => {},
  };
}

/** Defines the same tests for the real and the fake server. `backend` is set before they run. */
export function describeContract(defineTests: (backend: Backend) => void) {
  describe.each([
    ["real server", startRealBackend],
    ["fake server", startFakeBackend],
  ])("%s", (_, startBackend) => {
    const backend = {} as Backend;
    beforeAll(async () => void Object.assign(backend, await startBackend()));
    afterAll(() => backend.stop());
    defineTests(backend);
  });
}
