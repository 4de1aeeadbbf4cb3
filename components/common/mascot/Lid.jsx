import { Circle, G, Path, Rect } from "react-native-svg";
import { paints } from "../../../constants/colors.js";
import Mirrored from "./Mirrored.jsx";
import { fineOutline, outline } from "./outline.js";

const DOME = "M13 52v-5c0-15 10-24 26-24h42c16 0 26 9 26 24v5z";
const PETAL_TURNS = [0, 45, 90, 135, 180, 225, 270, 315];
const STUDS = [17, 27, 37, 47];

/** Lacquered, strapped in brass, and painted with a suzani's rosette and vines. */
export default function Lid({ transform }) {
  return (
    <G transform={transform}>
      <Path d={DOME} fill={paints.lacquer} />
      <Mirrored>
        <Path
          d="M20 52v-5c0-11 3-18.5 9-22.7 2.8-.8 6-1.3 9-1.3-7 4-10.5 12-10.5 24v5z"
          fill={paints.brass}
          {...fineOutline}
        />
        <Path
          d="M50 38c-4 5.5-11 7.5-15 4-3.5-3.5 0-8 3.3-6.3 2 1.2 1 3.8-.8 3.5"
          fill="none"
          stroke={paints.cream}
          strokeWidth={1.3}
        />
        <Path d="M45.5 40c-4-3-4-7.5-1.5-11 4 2.5 4.5 7.5 1.5 11z" fill={paints.turquoise} />
        <Path d="M44.5 45c2.5-2.5 6-2.3 8 .5-2.5 2.2-5.7 2-8-.5z" fill={paints.turquoise} />
        <Circle cx={49.5} cy={28.5} r={1.1} fill={paints.brass} />
      </Mirrored>
      <G transform="translate(60 36)">
        {PETAL_TURNS.map((turn) => (
          <Path
            key={turn}
            d="M0-3c-3.6-2.6-2.6-5.4 0-7.2 2.6 1.8 3.6 4.6 0 7.2z"
            transform={`rotate(${turn})`}
            fill={turn % 90 ? paints.cheek : paints.cream}
          />
        ))}
        <Circle r={3.6} fill={paints.brass} />
        <Circle r={1.6} fill={paints.turquoise} />
      </G>
      <Path d={DOME} fill="none" {...outline} />
      <Rect x={10} y={50} width={100} height={8} rx={4} fill={paints.brass} {...outline} />
      <Mirrored>
        {STUDS.map((x) => (
          <Circle key={x} cx={x} cy={54} r={1.1} fill={paints.deepLacquer} />
        ))}
      </Mirrored>
      <Path
        d="M56 49h8a2 2 0 0 1 2 2v6c0 3-3 5-6 6.5-3-1.5-6-3.5-6-6.5v-6a2 2 0 0 1 2-2z"
        fill={paints.turquoise}
        {...fineOutline}
      />
      <Circle cx={60} cy={55.5} r={1.8} fill={paints.cream} />
    </G>
  );
}
