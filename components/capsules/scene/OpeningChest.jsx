import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { G } from "react-native-svg";
import Body from "../../common/mascot/Body.jsx";
import { CHEST_SIDE, HINGE } from "../../common/mascot/Chest.jsx";
import Face from "../../common/mascot/Face.jsx";
import Lid from "../../common/mascot/Lid.jsx";
import { Padlock } from "../../common/mascot/trinkets.jsx";
import Inside, { LID_RISE, Rim } from "./Inside.jsx";
import { CUES, during, overshooting, slowing, smoothly } from "./script.js";

const RATTLES = 3;

function Layer({ style, children }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHEST_SIDE} ${CHEST_SIDE}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </Animated.View>
  );
}

/** The mascot in layers. Its children are what it holds: before the open lid, behind the body. */
export default function OpeningChest({ time, staging: { shutChest, openChest }, children }) {
  const unit = shutChest.width / CHEST_SIDE;
  const descent = openChest.y - shutChest.top - shutChest.height / 2;
  const shrinking = openChest.side / shutChest.width;
  const hinged = { transformOrigin: [shutChest.width / 2, HINGE[1] * unit, 0] };
  const raised = useDerivedValue(() => overshooting(during(time.get(), CUES.lid) ** 2));

  const pose = useAnimatedStyle(() => {
    const shaken = Math.PI * during(time.get(), CUES.shake);
    const lowered = smoothly(during(time.get(), CUES.lowering));
    return {
      transform: [
        { translateY: descent * lowered },
        { scale: interpolate(lowered, [0, 1], [1, shrinking]) + 0.05 * Math.sin(shaken) },
        { rotate: `${5 * Math.sin(shaken) * Math.sin(2 * RATTLES * shaken)}deg` }
      ]
    };
  });
  const inside = useAnimatedStyle(() => ({
    transform: [{ scaleY: Math.max(0.01, raised.get()) }]
  }));
  // As the lid swings back its front edge rises, and its dome is seen ever more edge on.
  const lid = useAnimatedStyle(() => ({
    transform: [{ translateY: -LID_RISE * unit * raised.get() }, { scaleY: 1 - 0.5 * raised.get() }]
  }));
  const whileShut = useAnimatedStyle(() => ({ opacity: raised.get() < 0.4 ? 1 : 0 }));
  const onceOpen = useAnimatedStyle(() => ({ opacity: raised.get() < 0.4 ? 0 : 1 }));
  const padlock = useAnimatedStyle(() => {
    const sprung = during(time.get(), CUES.lock);
    return {
      opacity: 1 - sprung ** 3,
      transform: [
        { translateX: 22 * unit * sprung },
        { translateY: -52 * unit * slowing(sprung) },
        { rotate: `${40 * sprung}deg` },
        { scale: 1 + 0.3 * sprung }
      ]
    };
  });

  return (
    <>
      <Animated.View aria-hidden style={[styles.half, shutChest, pose]}>
        <Layer style={[hinged, inside]}>
          <Inside />
        </Layer>
        <Layer style={[hinged, lid]}>
          <Lid />
        </Layer>
      </Animated.View>
      {children}
      <Animated.View aria-hidden style={[styles.half, shutChest, pose]}>
        <Layer>
          <Body />
        </Layer>
        <Layer style={whileShut}>
          <Face mood="locked" />
        </Layer>
        <Layer style={onceOpen}>
          <Face mood="open" />
          <Rim />
        </Layer>
        <Layer style={[hinged, lid, whileShut]}>
          <Lid />
        </Layer>
        <Layer style={padlock}>
          <Padlock />
        </Layer>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { position: "absolute", pointerEvents: "none" }
});
