import { clamp } from "es-toolkit";
import { POSITION_STEP } from "@/protocol/limits";
import type { Entry } from "./wordbook";

type PositionedEntry = Pick<Entry, "id" | "position">;
export type Move = { entryId: string; position: number };

/**
 * Returns the moves that put `entryId` at `toIndex` of the ordered `entries`: one move, or a
 * renumbering when no integer is left between the neighbours.
 */
export function planMoves(entries: PositionedEntry[], entryId: string, toIndex: number): Move[] {
  const movedEntry = entries.find((entry) => entry.id === entryId);
  const index = clamp(toIndex, 0, entries.length - 1);
  if (!movedEntry || entries[index] === movedEntry) return [];

  const others = entries.filter((entry) => entry !== movedEntry);
  const position = findPositionBetween(others[index - 1]?.position, others[index]?.position);
  if (position !== undefined) return [{ entryId, position }];

  return [...others.slice(0, index), movedEntry, ...others.slice(index)].flatMap((entry, rank) => {
    const newPosition = (rank + 1) * POSITION_STEP;
    return entry.position === newPosition ? [] : [{ entryId: entry.id, position: newPosition }];
  });
}

function findPositionBetween(lower: number | undefined, upper: number | undefined) {
  if (upper === undefined) return (lower ?? 0) + POSITION_STEP;
  if (lower === undefined) return upper - POSITION_STEP;
  return upper - lower > 1 ? Math.floor((lower + upper) / 2) : undefined;
}
