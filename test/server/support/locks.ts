import { setTimeout } from "node:timers/promises";

import pg from "pg";

import type { TestServer } from "./start-test-server";

/** Holds the wordbook's row lock, so that a test decides the order in which requests get it. */
export async function holdWordbookLock({ database }: TestServer, wordbookId: string) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query("begin");
  await client.query("select from wordbooks where id = $1 for update", [wordbookId]);

  async function waitForBlockedQueries(count: number) {
    const query = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    while ((await database.query(query)).length < count) await setTimeout(10);
  }
  return { waitForBlockedQueries, release: () => client.end() };
}

/** Queues the requests on the wordbook's lock in the given order and returns their responses. */
export async function runInLockOrder<Result>(
  server: TestServer,
  wordbookId: string,
  sendFunctions: (() => Promise<Result>)[],
) {
  const lock = await holdWordbookLock(server, wordbookId);
  const requests: Promise<Result>[] = [];
  for (const send of sendFunctions) {
    requests.push(send());
    await lock.waitForBlockedQueries(requests.length);
  }
  await lock.release();
  return Promise.all(requests);
}
