import { G } from "react-native-svg";
import Body from "./Body.jsx";
import Face from "./Face.jsx";
import Lid from "./Lid.jsx";
import { Dreams, Magnifier, Padlock, Treasures } from "./trinkets.jsx";

export const CHEST_SIDE = 120;
export const HINGE = [13, 58];

/** The mascot as a group, for use inside a larger drawing. */
export default function Chest({ mood = "plain", transform }) {
  const isAjar = mood === "open";
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      {isAjar && <Treasures />}
      <Body />
      <Face mood={mood} />
      <Lid transform={isAjar ? `rotate(-17 ${HINGE.join(" ")})` : undefined} />
      {mood === "sleepy" && <Dreams />}
      {mood === "searching" && <Magnifier />}
      {mood === "locked" && <Padlock />}
    </G>
  );
}
