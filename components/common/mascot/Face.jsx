import { Circle, Ellipse, G, Path } from "react-native-svg";
import { paints } from "../../../constants/colors.js";
import Mirrored from "./Mirrored.jsx";
import { fineOutline, outline } from "./outline.js";

const line = (d) => <Path d={d} fill="none" {...outline} />;

export const BRIGHT_EYE = (
  <>
    <Ellipse rx={3.7} ry={4.4} fill={paints.ink} />
    <Circle cx={1.2} cy={-1.6} r={1.4} fill={paints.cream} />
    <Circle cx={-1.2} cy={1.7} r={0.6} fill={paints.cream} />
  </>
);

const FACES = {
  plain: { eye: BRIGHT_EYE, mouth: line("M55 84.5q5 5.5 10 0") },
  open: {
    eye: line("M-4 1.5q4-6.5 8 0"),
    mouth: <Path d="M54.5 83h11c0 10-11 10-11 0z" fill={paints.lacquer} {...fineOutline} />
  },
  sleepy: {
    eye: line("M-4 0q4 4.5 8 0"),
    mouth: <Ellipse cx={60} cy={87.5} rx={2} ry={2.4} fill={paints.lacquer} {...fineOutline} />
  },
  searching: { eye: BRIGHT_EYE, mouth: line("M53 87q3 2.5 6 .5") },
  locked: { eye: BRIGHT_EYE, wink: line("M3.5-3l-7 3.2 7 2.6"), mouth: line("M55.5 86q5 3.5 9-1") }
};

export default function Face({ mood }) {
  const { eye, wink = eye, mouth } = FACES[mood];
  return (
    <>
      <Mirrored>
        <Ellipse cx={39.5} cy={86.5} rx={4.6} ry={3} fill={paints.cheek} />
      </Mirrored>
      <G transform="translate(46.5 79)">{eye}</G>
      <G transform="translate(73.5 79)">{wink}</G>
      {mouth}
    </>
  );
}
