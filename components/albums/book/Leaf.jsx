import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion
} from "react-native-reanimated";
import { lighting, paperShadow } from "../../../constants/paper.js";
import Paper, { OUTER_CORNERS } from "./Paper.jsx";

// Radians by which the fold leans as the lower corner lifts. It straightens towards the spine.
const FIRST_LEAN = 0.42;
const SHADE_WIDTH = 90;

/**
 * One sheet of the book. As `position` passes from `page` to the next, a fold crosses it: a window
 * whose right edge is that fold cuts the sheet off, and shows the rest mirrored, as its back.
 */
export default function Leaf({ page, position, width, height, isCurrent, children }) {
  const isCalm = useReducedMotion();
  const margin = Math.round(Math.max(width, height) / 4);
  const toEdge = width / 2 + margin;

  // `distance` is from the sheet's middle to the fold.
  const fold = useDerivedValue(() => {
    const turned = clamp(position.get() - page, 0, 1);
    if (isCalm || turned === 0) return { turned, lean: 0, distance: toEdge, shade: 0 };
    const lean = FIRST_LEAN * (1 - turned);
    const distance = width * (0.5 - turned) * Math.cos(lean) + (height / 2) * Math.sin(lean);
    return { turned, lean, distance, shade: Math.min(1, 12 * turned, 6 * (1 - turned)) };
  });

  const windowed = useAnimatedStyle(() => {
    const { turned, lean, distance } = fold.get();
    return {
      opacity: 1 - (isCalm ? turned : Math.floor(turned)),
      transform: [{ rotate: `${lean}rad` }, { translateX: distance - toEdge }]
    };
  });
  const front = useAnimatedStyle(() => {
    const { lean, distance } = fold.get();
    return { transform: [{ translateX: toEdge - distance }, { rotate: `${-lean}rad` }] };
  });
  const back = useAnimatedStyle(() => {
    const { lean, distance } = fold.get();
    return {
      transform: [{ translateX: toEdge + distance }, { rotate: `${lean}rad` }, { scaleX: -1 }]
    };
  });
  const pastFold = useAnimatedStyle(() => {
    const { lean, distance } = fold.get();
    return { transform: [{ rotate: `${lean}rad` }, { translateX: distance + SHADE_WIDTH / 2 }] };
  });
  const shaded = useAnimatedStyle(() => ({ opacity: fold.get().shade }));

  const sheet = { position: "absolute", top: margin, left: margin, width, height };
  const strip = { top: -margin, bottom: -margin, left: (width - SHADE_WIDTH) / 2 };
  const alongFold = (light) => (
    <Animated.View style={[styles.layer, styles.clipped, shaded]}>
      <Animated.View style={[styles.strip, strip, pastFold]}>
        <LinearGradient {...light} style={styles.layer} />
      </Animated.View>
    </Animated.View>
  );

  return (
    <>
      {alongFold(lighting.underFold)}
      <Animated.View
        aria-hidden={!isCurrent}
        style={[styles.window, { inset: -margin }, !isCurrent && styles.untouchable, windowed]}
      >
        <Animated.View testID={isCurrent ? "page" : undefined} style={[sheet, front]}>
          <Paper fibres />
          {children}
        </Animated.View>
        <Animated.View testID="page-back" style={[sheet, styles.untouchable, back]}>
          <Animated.View style={[styles.layer, OUTER_CORNERS, paperShadow.lifted, shaded]} />
          <Paper />
          {alongFold(lighting.fold)}
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", overflow: "hidden" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  clipped: { overflow: "hidden", ...OUTER_CORNERS },
  strip: { position: "absolute", width: SHADE_WIDTH },
  untouchable: { pointerEvents: "none" }
});
