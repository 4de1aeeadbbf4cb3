import { Ellipse, G, Path, Rect } from "react-native-svg";
import { capsulePaints } from "../../../constants/capsules.js";
import { paints } from "../../../constants/colors.js";
import { fineOutline, outline } from "../../common/mascot/outline.js";

// The parts of the chest that show only when it is wide open, in the mascot's own units.

/** How far the lid's front edge rises. */
export const LID_RISE = 35;

const FLAME =
  "M0-8l1.5 3 1-1 1 3.5 1-1L6.5 0l-2 3.5-1-1-1 3.5-1-1L0 8l-1.5-3-1 1-1-3.5-1 1-2-3.5 2-3.5 1 1 1-3.5 1 1z";
const FLAMES_AT = [34, 47, 60, 73, 86];

/** The hollow, and the lid's underside in its lining of ikat silk. */
export default function Inside() {
  return (
    <>
      <Path d="M11 23h98L95 48H25z" fill={paints.deepLacquer} {...outline} />
      <Path d="M19 26.5h82L91.5 44.5h-63z" fill={capsulePaints.silk} {...fineOutline} />
      {FLAMES_AT.map((x, place) => (
        <G key={x} transform={`translate(${x} 35.5) scale(0.92)`}>
          <Path d={FLAME} fill={place % 2 ? paints.brass : paints.cheek} />
          <Path d={FLAME} transform="scale(0.45)" fill={paints.deepLacquer} />
        </G>
      ))}
      <Path d="M25 48h70l11 10H14z" fill={capsulePaints.hollow} {...outline} />
      <Ellipse cx={60} cy={57} rx={36} ry={7} fill={capsulePaints.ray} opacity={0.55} />
      <Ellipse cx={60} cy={57} rx={26} ry={5.5} fill={capsulePaints.glow} />
    </>
  );
}

export function Rim() {
  return <Rect x={12} y={55} width={96} height={5} rx={2.5} fill={paints.brass} {...outline} />;
}
