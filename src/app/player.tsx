import { PlayerScreen } from "@/src/lib/components/player/player-screen";
import { WordSourceLoader } from "@/src/lib/components/word-source-loader";

export default function PlayerRoute() {
  return (
    <WordSourceLoader helpKey="player.help.player" requiresWords>
      {(source) => <PlayerScreen source={source} />}
    </WordSourceLoader>
  );
}
