import * as fc from "fast-check";
import { compareEntries } from "@/protocol/entries";
import { planMoves } from "./positions";

function createEntries(positions: number[]) {
  return positions.map((position, index) => ({ id: `id-${index}`, position })).sort(compareEntries);
}

test("moves only the dragged entry when a gap is left", () => {
  expect(planMoves(createEntries([1024, 2048, 3072]), "id-2", 1)).toEqual([
    { entryId: "id-2", position: 1536 },
  ]);
});

test("renumbers when no gap is left", () => {
  expect(planMoves(createEntries([1024, 1025, 1026]), "id-2", 1)).toEqual([
    { entryId: "id-2", position: 2048 },
    { entryId: "id-1", position: 3072 },
  ]);
});

test("puts the entry at the requested index for any positions, equal ones included", () => {
  const positionsArbitrary = fc.array(fc.integer({ min: -5, max: 9 }), { minLength: 1 });
  const property = fc.property(positionsArbitrary, fc.nat(), fc.nat(), (positions, from, to) => {
    const entries = createEntries(positions);
    const expectedIds = entries.map(({ id }) => id);
    const [entryId = ""] = expectedIds.splice(from % entries.length, 1);
    expectedIds.splice(to % entries.length, 0, entryId);

    const moves = planMoves(entries, entryId, to % entries.length);

    const moved = entries.map((entry) => ({
      ...entry,
      ...moves.find((move) => move.entryId === entry.id),
    }));
    expect(moved.sort(compareEntries).map(({ id }) => id)).toEqual(expectedIds);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
