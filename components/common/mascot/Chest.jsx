import { G } from "react-native-svg";
import Body from "./Body.jsx";
import Face from "./Face.jsx";
import Lid from "./Lid.jsx";
import { Dreams, Magnifier, Padlock, Treasures } from "./trinkets.jsx";

export const CHEST_SIDE = 120;
export const HINGE = [13, 58];

/** The mascot as a group, for use inside a larger drawing. */
export default function Chest({ mood = "plain", part, transform }) {
  const isAjar = mood === "open" && !part;
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      {part !== "lid" && (
        <>
          {mood === "open" && <Treasures sparkles={isAjar} />}
          <Body />
          <Face mood={mood} />
        </>
      )}
      {part !== "body" && <Lid transform={isAjar ? `rotate(-17 ${HINGE.join(" ")})` : undefined} />}
      {!part && mood === "sleepy" && <Dreams />}
      {!part && mood === "searching" && <Magnifier />}
      {!part && mood === "locked" && <Padlock />}
    </G>
  );
}
