import { Circle, G, Path, Rect } from "react-native-svg";
import colors, { paints } from "../../../constants/colors.js";
import { fineOutline, outline } from "../../common/mascot/outline.js";

const SUBJECTS = {
  dome: (
    <>
      <Rect width={100} height={100} fill={paints.sky} />
      <Circle cx={20} cy={20} r={9} fill={paints.cream} />
      <G {...fineOutline}>
        <Path d="M78 100l2.5-58h9L92 100zM78 42v-7h14v7z" fill={colors.peach} />
        <Path d="M80 35c0-8 10-8 10 0z" fill={paints.turquoise} />
        <Path d="M24 52c-7-20 9-27 20-36 11 9 27 16 20 36z" fill={paints.turquoise} />
        <Path d="M44 10v42M34 52c-4-16 2-25 10-36 8 11 14 20 10 36" fill="none" />
        <Path d="M24 52h40v11H24z" fill={paints.cream} />
        <Path d="M12 63h64v37H12z" fill={colors.peach} />
        <Path d="M34 100V83c0-6 6-9 10-13 4 4 10 7 10 13v17z" fill={paints.lacquer} />
        <Path d="M19 90v-9l4-5 4 5v9zM61 90v-9l4-5 4 5v9z" fill={paints.cream} />
      </G>
      <Path d="M30 57.5h30" stroke={paints.lacquer} strokeWidth={3} strokeDasharray="0.1 6.9" />
    </>
  ),
  hills: (
    <>
      <Rect width={100} height={100} fill={colors.peach} />
      <Circle cx={68} cy={28} r={12} fill={paints.cream} />
      <G {...fineOutline}>
        <Path d="M0 100V68l30-36 26 34 14-14 30 30v18z" fill={colors.lilac} />
        <Path d="M30 32l11 14-7 3-5-5-5 5-5-4z" fill={colors.card} />
        <Path d="M0 100V84c30-14 60 10 100-6v22z" fill={paints.leaf} />
      </G>
    </>
  ),
  pomegranate: (
    <>
      <Rect width={100} height={100} fill={paints.brass} />
      <G {...fineOutline}>
        <Path d="M58 36c4-14 16-18 27-15-2 12-13 19-27 15z" fill={paints.leaf} />
        <Path d="M43 33l-4-13 7 4 4-8 4 8 7-4-4 13a27 27 0 1 1-14 0z" fill={paints.lacquer} />
      </G>
      <Path d="M31 58c0-7 3-12 8-15" fill="none" stroke={paints.cheek} strokeWidth={3.5} />
    </>
  )
};

/** An instant photo, 116 by 140, about its own centre. */
export default function PaintedPrint({ subject, transform }) {
  return (
    <G transform={transform}>
      <Rect x={-58} y={-70} width={116} height={140} rx={7} fill={colors.card} {...outline} />
      <G transform="translate(-50 -62)">
        {SUBJECTS[subject]}
        <Rect width={100} height={100} fill="none" {...fineOutline} />
      </G>
      <Path
        d="M-26 55q4-7 7 0t7-1 7 0 7-1M10 55q4-6 7-1t9-1"
        fill="none"
        stroke={colors.rose}
        strokeWidth={2}
      />
    </G>
  );
}
