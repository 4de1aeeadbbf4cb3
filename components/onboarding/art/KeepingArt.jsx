import { Circle, G, Path, Rect } from "react-native-svg";
import colors, { paints } from "../../../constants/colors.js";
import Chest from "../../common/mascot/Chest.jsx";
import { outline } from "../../common/mascot/outline.js";
import { Sparkle } from "../../common/mascot/trinkets.jsx";
import Medallion from "./Medallion.jsx";
import PaintedPrint from "./PaintedPrint.jsx";

export default function KeepingArt() {
  return (
    <Medallion fill={paints.turquoise}>
      <PaintedPrint subject="pomegranate" transform="translate(-62 -58) rotate(-16) scale(0.78)" />
      <G transform="translate(56 -70) rotate(13)" {...outline}>
        <Rect x={-52} y={-35} width={104} height={70} rx={7} fill={paints.cream} />
        <Path d="M-50 32l34-32M50 32L16 0M-50-32L0 8l50-40" fill="none" />
        <Circle cy={4} r={16} fill={paints.lacquer} />
        <Circle cy={4} r={10} fill="none" stroke={paints.cream} strokeWidth={1.6} />
        <Path d="M0-2v6l4 3" fill="none" stroke={paints.cream} />
      </G>
      <Chest mood="locked" transform="translate(-102 -72) scale(1.7)" />
      <Sparkle x={-112} y={34} scale={1.6} />
      <Sparkle x={112} y={20} scale={1.3} fill={colors.card} />
      <Sparkle x={-6} y={-122} scale={1.3} fill={colors.rose} />
    </Medallion>
  );
}
