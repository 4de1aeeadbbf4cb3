import { G, Path } from "react-native-svg";
import { capsulePaints } from "../../../constants/capsules.js";
import { paints } from "../../../constants/colors.js";
import { fineOutline, outline } from "../../common/mascot/outline.js";

export const LINING_HEIGHT = 27;

const SILK = "M18 35.5h84L98.5 54h-77z";
const FLAME =
  "M0-8l1.5 3 1-1 1 3.5 1-1L6.5 0l-2 3.5-1-1-1 3.5-1-1L0 8l-1.5-3-1 1-1-3.5-1 1-2-3.5 2-3.5 1 1 1-3.5 1 1z";
const FLAMES_AT = [30, 45, 60, 75, 90];

/** The underside of the lid, lined with ikat silk, in the chest's own units. */
export default function Lining() {
  return (
    <>
      <Path d="M11 31h98l-4 27H15z" fill={paints.deepLacquer} {...outline} />
      <Path d={SILK} fill={capsulePaints.silk} {...fineOutline} />
      {FLAMES_AT.map((x, place) => (
        <G key={x} transform={`translate(${x} 44.8)`}>
          <Path d={FLAME} fill={place % 2 ? paints.turquoise : paints.lacquer} />
          <Path d={FLAME} transform="scale(0.45)" fill={paints.cream} />
        </G>
      ))}
    </>
  );
}
