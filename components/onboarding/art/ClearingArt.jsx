import { Circle, G, Path } from "react-native-svg";
import colors, { paints } from "../../../constants/colors.js";
import { outline } from "../../common/mascot/outline.js";
import { Sparkle } from "../../common/mascot/trinkets.jsx";
import Medallion from "./Medallion.jsx";
import PaintedPrint from "./PaintedPrint.jsx";

export default function ClearingArt() {
  return (
    <Medallion fill={colors.peach}>
      <PaintedPrint subject="hills" transform="translate(-54 -16) rotate(-18) scale(0.92)" />
      <PaintedPrint subject="pomegranate" transform="translate(-12 -34) rotate(-5)" />
      <PaintedPrint subject="dome" transform="translate(38 -14) rotate(12) scale(1.12)" />
      <Path
        d="M-12 100q-18 2-36-3m8-5l-8 5 6 7M12 100q18 2 36-3m-8-5l8 5-6 7"
        fill="none"
        {...outline}
      />
      <G transform="translate(-84 86)">
        <Circle r={26} fill={paints.lacquer} {...outline} />
        <Path
          d="M-11-7h22M-4-8v-4h8v4M-8-6l1.5 18h13L8-6M-2.5 0v7M2.5 0v7"
          fill="none"
          stroke={paints.cream}
          strokeWidth={2.4}
        />
      </G>
      <G transform="translate(84 86)">
        <Circle r={26} fill={paints.leaf} {...outline} />
        <Path d="M0 13C-24-2-9-18 0-6 9-18 24-2 0 13z" fill={paints.cream} />
      </G>
      <Sparkle x={104} y={-100} scale={1.7} />
      <Sparkle x={-94} y={-98} scale={1.2} fill={paints.turquoise} />
      <Sparkle x={128} y={-72} fill={colors.rose} />
    </Medallion>
  );
}
