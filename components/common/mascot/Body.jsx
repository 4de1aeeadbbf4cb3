import { Circle, Ellipse, Path } from "react-native-svg";
import { paints } from "../../../constants/colors.js";
import Mirrored from "./Mirrored.jsx";
import { fineOutline, outline } from "./outline.js";

const BOX = "M14 57h92v36a10 10 0 0 1-10 10H24a10 10 0 0 1-10-10z";

export default function Body() {
  return (
    <>
      <Ellipse cx={60} cy={110} rx={46} ry={3.5} fill={paints.ink} opacity={0.12} />
      <Mirrored>
        <Path
          d="M25 101h14v3a6 6 0 0 1-6 6h-2a6 6 0 0 1-6-6z"
          fill={paints.oldBrass}
          {...outline}
        />
      </Mirrored>
      <Path d={BOX} fill={paints.lacquer} />
      <Path d="M14 57h92v5H14z" fill={paints.deepLacquer} opacity={0.45} />
      <Mirrored>
        <Path
          d="M14 88a15 15 0 0 1 15 15h-5a10 10 0 0 1-10-10z"
          fill={paints.brass}
          {...fineOutline}
        />
        <Circle cx={20.5} cy={96.5} r={1.2} fill={paints.ink} />
        <Path d="M21.5 67.5l4.2 7.5-4.2 7.5-4.2-7.5z" fill={paints.turquoise} />
        <Path d="M21.5 72l1.7 3-1.7 3-1.7-3z" fill={paints.cream} />
        <Circle cx={21.5} cy={65} r={1} fill={paints.brass} />
        <Circle cx={21.5} cy={85} r={1} fill={paints.brass} />
      </Mirrored>
      <Path
        d="M44 64.5h32c9.5 0 15 6.5 15 16.5s-5.5 16.5-15 16.5H44c-9.5 0-15-6.5-15-16.5s5.5-16.5 15-16.5z"
        fill={paints.cream}
        {...fineOutline}
      />
      <Path d={BOX} fill="none" {...outline} />
    </>
  );
}
