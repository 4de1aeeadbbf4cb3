import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";
import colors, { paints } from "../../../constants/colors.js";
import { Sparkle } from "../../common/mascot/trinkets.jsx";
import { wobble } from "../../paper/byHand.js";
import { CUES, during, slowing } from "./script.js";

const SIDE = 30;
const FILLS = [paints.brass, colors.rose, paints.turquoise, paints.oldBrass];
const FLEETING = 16;

// Where each one flies to from the chest's mouth, in stage widths. A few stay there.
const SPARKS = [
  { x: -0.3, y: -0.03, scale: 0.9, stays: true },
  { x: 0.29, y: 0.02, scale: 0.75, stays: true },
  { x: -0.24, y: 0.08, scale: 0.5, stays: true },
  { x: 0.37, y: -0.06, scale: 0.5, stays: true },
  ...Array.from({ length: FLEETING }, (_, place) => ({
    x: 0.92 * (place / (FLEETING - 1) - 0.5),
    y: -0.62 + 0.38 * wobble(place),
    scale: 0.75 + 0.25 * wobble(place + FLEETING),
    stays: false
  }))
];

function Spark({ time, chest, reach, fill, x, y, scale, stays }) {
  const flying = useAnimatedStyle(() => {
    const age = during(time.get(), CUES.sparks);
    const flown = slowing(age);
    return {
      opacity: Math.min(10 * age, stays ? 1 : 1 - age ** 4),
      transform: [
        { translateX: chest.x + x * reach * flown ** 2 },
        { translateY: chest.y + y * reach * flown },
        { rotate: `${180 * Math.sign(x) * flown}deg` },
        { scale: scale * (0.3 + 0.7 * flown) }
      ]
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.spark, flying]}>
      <Svg width={SIDE} height={SIDE} viewBox="-6 -6 12 12">
        <Sparkle x={0} y={0} fill={fill} />
      </Svg>
    </Animated.View>
  );
}

export default function Sparks(props) {
  return SPARKS.map((spark, place) => (
    <Spark key={place} fill={FILLS[place % FILLS.length]} {...spark} {...props} />
  ));
}

const styles = StyleSheet.create({
  spark: { position: "absolute", top: -SIDE / 2, left: -SIDE / 2, pointerEvents: "none" }
});
