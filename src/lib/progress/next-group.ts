import {
  findGroup,
  getLevelGroups,
  LEVELS,
  type Level,
  type WordGroup,
} from "@/src/lib/content/words";

export const PASSING_PERCENT = 80;

type StudyPosition = { targetLevel: Level; lastStudiedGroupId?: string };

/**
 * Returns the first group that is not passed, starting at the last studied group or at the target
 * level and wrapping around. When every group is passed, it returns the starting group.
 */
export function findNextGroup(
  { targetLevel, lastStudiedGroupId }: StudyPosition,
  getLastScore: (group: WordGroup) => number | undefined,
): WordGroup | undefined {
  const groups = LEVELS.flatMap((level) => getLevelGroups(level));
  const startGroup = findGroup(lastStudiedGroupId ?? `${targetLevel}-1`);
  const startIndex = groups.findIndex((group) => group === startGroup);
  const candidates = [...groups.slice(startIndex), ...groups.slice(0, startIndex)];
  return candidates.find((group) => (getLastScore(group) ?? 0) < PASSING_PERCENT) ?? startGroup;
}
