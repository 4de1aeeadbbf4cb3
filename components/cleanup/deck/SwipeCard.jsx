import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { clamp, interpolate, useAnimatedStyle } from "react-native-reanimated";
import colors from "../../../constants/colors.js";
import { radius, shadow } from "../../../constants/layout.js";
import CardFace from "./CardFace.jsx";
import { LEFT, RIGHT } from "./sides.js";
import Stamp from "./Stamp.jsx";
import useCardMotion from "./useCardMotion.js";

const DEEPEST_SHOWN = 2;
const SHRINK = 0.05;
const TILT_PER_WIDTH = 22;
const WIDTHS_TO_OFFSTAGE = 1.6;
// By id, so that a print lies askew the same way until it comes to the top.
const SKEWS = [-3.5, 3, -2, 4];

/** A print on the pile. Those beneath are veiled, and the deepest are there only to load. */
function SwipeCard({ id, table, place, side, room }) {
  const { width } = room;
  const offstage = WIDTHS_TO_OFFSTAGE * width;
  const { x, y, lean, depth } = useCardMotion({ id, table, place, side, offstage });
  const skew = SKEWS[id % SKEWS.length];

  const pose = useAnimatedStyle(() => ({
    opacity: clamp(DEEPEST_SHOWN + 1 - depth.get(), 0, 1),
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { rotate: `${(TILT_PER_WIDTH * x.get()) / width + skew * Math.min(1, depth.get())}deg` },
      { scale: 1 - SHRINK * depth.get() }
    ]
  }));
  const veil = useAnimatedStyle(() => ({
    opacity: interpolate(depth.get(), [0, 1], [0, 1], "clamp")
  }));

  return (
    <Animated.View
      testID={place === 0 ? "top-card" : undefined}
      aria-hidden={place !== 0}
      style={[styles.card, pose]}
    >
      <CardFace id={id} room={room} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.veil, veil]} />
      <Stamp side={RIGHT} lean={lean} />
      <Stamp side={LEFT} lean={lean} />
    </Animated.View>
  );
}

export default memo(SwipeCard);

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    borderRadius: radius.band,
    backgroundColor: colors.card,
    ...shadow.raised
  },
  veil: { borderRadius: radius.band, backgroundColor: colors.chip }
});
