import { difference, range } from "es-toolkit";
import { runSimulation } from "./run-simulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  "keeps the five guarantees with seed %i",
  async (seed) => {
    const { violations } = await runSimulation(seed);

    expect(violations).toEqual([]);
  },
);

test("repeats a run exactly from its seed", async () => {
  expect(await runSimulation(7)).toEqual(await runSimulation(7));
});

test("reaches every outcome, refusal and notice within 200 seeds", async () => {
  let missingEvents = [
    "outcome superseded",
    "outcome conflict",
    "outcome duplicate",
    "outcome limit_exceeded",
    "syncWordbook 401",
    "syncWordbook 403",
    "getChanges 403",
    "setGrants 409",
    "reset",
    "notice text_replaced",
    "notice duplicate_merged",
    "notice became_read_only",
    "notice access_removed",
    "notice became_local",
    "notice changes_recovered",
  ];

  for (let seed = 200; seed > 0 && missingEvents.length > 0; seed -= 1) {
    const { eventCounts } = await runSimulation(seed);
    missingEvents = difference(missingEvents, Object.keys(eventCounts));
  }

  expect(missingEvents).toEqual([]);
});
