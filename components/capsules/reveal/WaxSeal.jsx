import { View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { paints } from "../../../constants/colors.js";

const SIDE = 48;
const WAX =
  "M1-22c6-1 8 3 12 5s8 5 8 11 3 8 0 13-4 9-10 11-8 5-14 4-7-4-12-7-5-7-7-12 1-9 3-13 5-7 10-9 6-2 10-3z";
const PETAL_TURNS = [0, 60, 120, 180, 240, 300];

export default function WaxSeal() {
  return (
    <View aria-hidden>
      <Svg width={SIDE} height={SIDE} viewBox="-24 -24 48 48">
        <Path d={WAX} transform="translate(0.5 1.5)" fill={paints.deepLacquer} />
        <Path d={WAX} fill={paints.lacquer} />
        <Circle r={15} fill={paints.deepLacquer} opacity={0.55} />
        {PETAL_TURNS.map((turn) => (
          <Ellipse
            key={turn}
            cy={-7.5}
            rx={2.8}
            ry={4.2}
            transform={`rotate(${turn})`}
            fill={paints.cheek}
          />
        ))}
        <Circle r={2.3} fill={paints.brass} />
      </Svg>
    </View>
  );
}
