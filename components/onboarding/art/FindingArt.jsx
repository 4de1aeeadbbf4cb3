import { Circle, G, Path, Rect } from "react-native-svg";
import colors, { paints } from "../../../constants/colors.js";
import Chest from "../../common/mascot/Chest.jsx";
import { fineOutline, outline } from "../../common/mascot/outline.js";
import { Sparkle } from "../../common/mascot/trinkets.jsx";
import Medallion from "./Medallion.jsx";

function Screenshot({ transform, children }) {
  return (
    <G transform={transform}>
      <Rect x={-42} y={-72} width={84} height={144} rx={12} fill={colors.card} {...outline} />
      <Path d="M-29 32h58M-29 44h44M-29 56h52" stroke={colors.line} strokeWidth={5} />
      {children}
    </G>
  );
}

/** A search for "osh", typed in Latin, finds the recipe that says it in Cyrillic. */
export default function FindingArt() {
  return (
    <Medallion fill={colors.band}>
      <Screenshot transform="translate(-76 0) rotate(-14) scale(0.9)">
        <Rect x={-31} y={-58} width={46} height={20} rx={9} fill={colors.lilac} />
        <Rect x={-14} y={-32} width={46} height={20} rx={9} fill={paints.turquoise} />
        <Rect x={-31} y={-6} width={38} height={20} rx={9} fill={colors.lilac} />
        <Path d="M-22-48H4M-5-22h26M-22 4h18" stroke={colors.card} strokeWidth={3.5} />
      </Screenshot>
      <Screenshot transform="translate(72 -4) rotate(13) scale(0.9)">
        <Rect x={-32} y={-62} width={64} height={80} rx={6} fill={paints.sky} />
        <Path d="M-32-8l64-18M-14-62l8 80M14-20l12 38" stroke={colors.card} strokeWidth={5} />
        <Path d="M8-18c-22-22-9-34 0-34s22 12 0 34z" fill={paints.lacquer} {...fineOutline} />
        <Circle cx={8} cy={-40} r={4} fill={paints.cream} />
      </Screenshot>
      <Screenshot transform="translate(-8 4) rotate(-3) scale(1.1)">
        <Rect x={-33} y={-63} width={66} height={60} rx={6} fill={colors.peach} />
        <G {...fineOutline}>
          <Path d="M-24-24c10-22 38-22 48 0z" fill={paints.brass} />
          <Path d="M-11-41l6-3 3 5-7 3zM1-45l8 2-2 6-7-2z" fill={paints.deepLacquer} />
          <Path d="M-29-24h58c-3 7-11 9-18 9v3h-22v-3c-7 0-15-2-18-9z" fill={paints.turquoise} />
        </G>
        <Path d="M-15-28l4-3M-3-31l5 2M10-33l4 4" stroke={paints.lacquer} strokeWidth={2} />
        <Path d="M-14-19.5h30" stroke={paints.cream} strokeWidth={3} strokeDasharray="0.1 6.9" />
        <Path
          d="M-12-48q-3-3 0-5t0-5M12-48q-3-3 0-5t0-5"
          fill="none"
          stroke={paints.cream}
          strokeWidth={2}
        />
        <Rect x={-33} y={3} width={42} height={20} rx={6} fill={paints.brass} />
        <Circle cx={-22} cy={13} r={5} fill="none" {...outline} />
        <Path d="M-11 8v10H3V8M-4 8v10" fill="none" {...outline} />
        <Path d="M17 13h12" stroke={colors.line} strokeWidth={5} />
      </Screenshot>
      <G transform="translate(-14 -108) rotate(-3)" fill="none" {...outline}>
        <Rect x={-68} y={-18} width={136} height={36} rx={18} fill={colors.card} />
        <Circle cx={-47} cy={-2} r={6.5} />
        <Circle cx={-17} cy={2} r={5} />
        <Path d="M-42 3l5 5M1-2c-9-4-11 3-4 4s5 8-4 4M7-9V7M7 1c2-6 9-5 9 0v6" />
        <Path d="M24-9V9" stroke={paints.lacquer} />
      </G>
      <Chest mood="searching" transform="translate(14 18) scale(1.1)" />
      <Sparkle x={-92} y={92} scale={1.6} />
      <Sparkle x={84} y={-100} scale={1.4} fill={paints.turquoise} />
      <Sparkle x={-68} y={108} fill={colors.rose} />
    </Medallion>
  );
}
