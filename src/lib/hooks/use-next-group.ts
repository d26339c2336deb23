import type { WordGroup } from "@/src/lib/content/words";
import { findNextGroup } from "@/src/lib/progress/next-group";
import { useAppSelector } from "@/src/lib/store/hooks";
import { selectLastScore } from "@/src/lib/store/progress-selectors";
import { selectSettings } from "@/src/lib/store/settings-slice";

/** The group that the learner should study next. */
export function useNextGroup(): WordGroup | undefined {
  return useAppSelector((state) =>
    findNextGroup(selectSettings(state), (group) => selectLastScore(state, "level", group.id)),
  );
}
