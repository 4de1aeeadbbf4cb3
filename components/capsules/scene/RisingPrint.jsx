import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import KeptPrint from "../KeptPrint.jsx";
import { CUES, during, overshooting, smoothly } from "./script.js";

const FLIGHT = 1050;
// A print goes straight up until it is clear of the chest.
const SPREADING = [0.1, 0.85];

/** A print that waits its `turn` inside the chest, rises, and settles in its `slot`. */
export default function RisingPrint({ id, time, slot, chest, turn, turns, onOpen }) {
  const { x, y, width, height, tilt } = slot;
  const [first, last] = CUES.prints;
  const start = first + (turn * (last - first - FLIGHT)) / Math.max(turns - 1, 2);
  const smallest = (0.3 * chest.side) / height;
  const hiddenY = chest.y + 0.17 * chest.side;

  const flying = useAnimatedStyle(() => {
    const flown = during(time.get(), [start, start + FLIGHT]);
    const spread = smoothly(during(flown, SPREADING));
    const risen = overshooting(flown ** 1.6);
    return {
      opacity: flown > 0 ? 1 : 0,
      transform: [
        { translateX: (chest.x - x) * (1 - spread) },
        { translateY: (hiddenY - y) * (1 - risen) },
        { rotate: `${tilt * (spread + 2 * Math.sin(Math.PI * spread))}deg` },
        { scale: interpolate(spread, [0, 1], [smallest, 1]) }
      ]
    };
  });

  const room = { left: x - width / 2, top: y - height / 2, width, height, zIndex: turn };
  return (
    <Animated.View style={[styles.room, room, flying]}>
      <KeptPrint id={id} maxWidth={width} maxHeight={height} onOpen={onOpen} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none"
  }
});
