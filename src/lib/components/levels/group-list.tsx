import { useDeferredValue } from "react";
import { getLevelGroups, type Level } from "@/src/lib/content/words";
import { useNextGroup } from "@/src/lib/hooks/use-next-group";
import { ListCard } from "../list-cell";
import { GroupRow } from "./group-row";

/** Fills a tall phone. The other rows render after the first paint. */
const INITIAL_ROW_COUNT = 10;

type Props = { level: Level };

export function GroupList({ level }: Props) {
  const nextGroup = useNextGroup();
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  return (
    <ListCard>
      {getLevelGroups(level)
        .slice(0, rowCount)
        .map((group) => (
          <GroupRow key={group.groupNo} group={group} isUpNext={group === nextGroup} />
        ))}
    </ListCard>
  );
}
