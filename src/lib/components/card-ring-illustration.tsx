import { View } from "react-native";
import Svg, { Circle, G, Rect } from "react-native-svg";
import { ILLUSTRATION_COLORS as COLORS } from "@/src/lib/theme/palette";

const CARD_SHAPE = { x: 20, y: 16, width: 132, height: 58, rx: 10 };
/** The hole that the cards rotate around. */
const PIVOT = "38 45";

type Props = { width: number };

/** The app's mark: word cards fanned out on a ring. */
export function CardRingIllustration({ width }: Props) {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.85} viewBox="0 0 160 136">
        <Rect {...CARD_SHAPE} fill={COLORS.backCard} transform={`rotate(34 ${PIVOT})`} />
        <Rect {...CARD_SHAPE} fill={COLORS.middleCard} transform={`rotate(15 ${PIVOT})`} />
        <G transform={`rotate(-5 ${PIVOT})`}>
          <Rect {...CARD_SHAPE} fill={COLORS.frontCard} />
          <Rect x={58} y={33} width={70} height={9} rx={4.5} fill={COLORS.headword} />
          <Rect x={58} y={50} width={44} height={7} rx={3.5} fill={COLORS.meaning} />
        </G>
        <Circle cx={38} cy={45} r={5} fill={COLORS.headword} />
        <Circle cx={23} cy={36} r={17.5} fill="none" stroke={COLORS.ring} strokeWidth={4} />
      </Svg>
    </View>
  );
}
