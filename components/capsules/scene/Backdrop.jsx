import { useId } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { capsulePaints, delayTints } from "../../../constants/capsules.js";
import colors from "../../../constants/colors.js";
import { Sparkle } from "../../common/mascot/trinkets.jsx";
import Medallion from "../../onboarding/art/Medallion.jsx";
import { CUES, during, slowing } from "./script.js";

const RAY_TURNS = [-80, -60, -40, -20, 0, 20, 40, 60, 80];
const RAY_SPREAD = 5;

function rayEnd(degrees) {
  const angle = (degrees * Math.PI) / 180;
  return [Math.sin(angle), -Math.cos(angle)].map((part) => (100 * part).toFixed(1));
}
const RAYS = RAY_TURNS.map(
  (turn) => `M0 0L${rayEnd(turn - RAY_SPREAD)} ${rayEnd(turn + RAY_SPREAD)}z`
).join("");

function Light() {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Defs>
        <RadialGradient id={`${id}rays`} cx={0} cy={0} r={100} gradientUnits="userSpaceOnUse">
          <Stop offset={0.1} stopColor={capsulePaints.ray} stopOpacity={0.85} />
          <Stop offset={0.5} stopColor={capsulePaints.ray} stopOpacity={0.3} />
          <Stop offset={1} stopColor={capsulePaints.ray} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.3} stopColor={capsulePaints.glow} />
          <Stop offset={1} stopColor={capsulePaints.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cy={-26} r={46} fill={`url(#${id}glow)`} />
      <Path d={RAYS} fill={`url(#${id}rays)`} />
    </Svg>
  );
}

/** The stitched medallion behind the chest, and the light that spills out of it. */
export default function Backdrop({ time, staging, delay }) {
  const turning = useAnimatedStyle(() => {
    const lit = slowing(during(time.get(), CUES.light));
    return { transform: [{ rotate: `${18 * lit}deg` }, { scale: 1 + 0.03 * lit }] };
  });
  const shining = useAnimatedStyle(() => {
    const lit = slowing(during(time.get(), CUES.light));
    return { opacity: lit, transform: [{ scale: 0.3 + 0.7 * lit }] };
  });

  return (
    <>
      <Animated.View aria-hidden style={[styles.layer, staging.medallion, turning]}>
        <Medallion fill={delayTints[delay]}>
          <Sparkle x={-70} y={-78} scale={1.5} fill={colors.card} />
          <Sparkle x={8} y={-98} scale={1.1} fill={colors.card} />
          <Sparkle x={76} y={-72} scale={1.7} fill={colors.card} />
        </Medallion>
      </Animated.View>
      <Animated.View aria-hidden style={[styles.layer, staging.light, shining]}>
        <Light />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" }
});
