import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { StudyDeck } from "@/src/lib/components/study/study-deck";
import { WordSourceLoader } from "@/src/lib/components/word-source-loader";
import { findGroup } from "@/src/lib/content/words";
import { useSetting } from "@/src/lib/hooks/use-setting";

export default function StudyRoute() {
  const {
    scope,
    id = "",
    index,
  } = useLocalSearchParams<{ scope?: string; id?: string; index?: string }>();
  const [, setLastStudiedGroupId] = useSetting("lastStudiedGroupId");

  useEffect(() => {
    // With `index`, the dictionary opened one word's card, which must not change "Up next".
    if (scope === "level" && index === undefined && findGroup(id)) setLastStudiedGroupId(id);
  }, [scope, id, index, setLastStudiedGroupId]);

  return (
    <WordSourceLoader helpKey="study.help.cards" requiresWords>
      {(source) => (
        <StudyDeck source={source} initialIndex={Number.parseInt(index ?? "", 10) || 0} />
      )}
    </WordSourceLoader>
  );
}
