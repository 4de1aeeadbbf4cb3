import { Circle, G, Path, Rect } from "react-native-svg";
import colors, { paints } from "../../../constants/colors.js";
import { BRIGHT_EYE } from "./Face.jsx";
import { fineOutline, outline } from "./outline.js";

export function Sparkle({ x, y, scale = 1, fill = paints.brass }) {
  return (
    <Path
      d="M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={fill}
    />
  );
}

function TinyPrint({ transform, sky }) {
  return (
    <G transform={transform}>
      <Rect x={-12} width={24} height={28} rx={2} fill={colors.card} {...fineOutline} />
      <Rect x={-9} y={3} width={18} height={17} fill={sky} />
      <Circle cx={4} cy={7.5} r={2.3} fill={paints.cream} />
      <Path d="M-9 20v-4l5-6 6 7 3-3 4 4v2z" fill={paints.leaf} />
    </G>
  );
}

export function Treasures() {
  return (
    <>
      <Path d="M16 57l86-29c6 9 7 20 4 29z" fill={paints.brass} opacity={0.35} />
      <Sparkle x={111} y={37} />
      <Sparkle x={108} y={11} scale={0.7} fill={colors.rose} />
      <Sparkle x={114} y={52} scale={0.5} fill={paints.turquoise} />
      <TinyPrint transform="translate(68 42) rotate(-12)" sky={colors.peach} />
      <TinyPrint transform="translate(90 37) rotate(10)" sky={paints.sky} />
    </>
  );
}

export function Dreams() {
  return <Path d="M92 12h6l-6 7h6M104 3h9l-9 10h9" fill="none" {...outline} />;
}

export function Magnifier() {
  return (
    <>
      <Path d="M87 90l17 16" stroke={paints.ink} strokeWidth={9} />
      <Path d="M87 90l17 16" stroke={paints.turquoise} strokeWidth={5.2} />
      <Circle cx={77} cy={79} r={15} fill={paints.brass} {...outline} />
      <Circle cx={77} cy={79} r={11.3} fill={colors.card} {...fineOutline} />
      <G transform="translate(77 79) scale(1.65)">{BRIGHT_EYE}</G>
    </>
  );
}

export function Padlock() {
  return (
    <>
      <Path d="M53 50v-6a7 7 0 0 1 14 0v6" fill="none" stroke={paints.ink} strokeWidth={6.5} />
      <Path d="M53 50v-6a7 7 0 0 1 14 0v6" fill="none" stroke={paints.brass} strokeWidth={3} />
      <Rect x={47} y={48} width={26} height={21} rx={6} fill={paints.turquoise} {...outline} />
      <Circle cx={60} cy={56.5} r={2.7} fill={paints.ink} />
      <Path d="M60 57v6" stroke={paints.ink} strokeWidth={2.4} />
    </>
  );
}
