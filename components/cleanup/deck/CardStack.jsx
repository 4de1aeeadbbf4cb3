import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KEPT } from "../../../gallery/cleanup/review.js";
import useFrame from "../../photo/useFrame.js";
import { LEFT, RIGHT } from "./sides.js";
import SwipeCard from "./SwipeCard.jsx";

// Enough to finish their flight, and to have their pictures ready for an undo.
const KEPT_OFFSTAGE = 3;

/** The cards of `ids`, top first, and over them the latest of the `moves` on their way out. */
export default function CardStack({ ids, moves, table, gesture }) {
  const [room, measureRoom] = useFrame();
  const swiped = new Map(moves.map(({ id, verdict }) => [id, verdict === KEPT ? RIGHT : LEFT]));
  const bottomFirst = [...[...swiped.keys()].slice(-KEPT_OFFSTAGE), ...ids].reverse();

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="cards"
        collapsable={false}
        onLayout={measureRoom}
        style={[StyleSheet.absoluteFill, styles.stack, ids.length === 0 && styles.spent]}
      >
        {room &&
          bottomFirst.map((id) => (
            <SwipeCard
              key={id}
              place={ids.indexOf(id)}
              side={swiped.get(id) ?? 0}
              {...{ id, table, room }}
            />
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: "center", justifyContent: "center", pointerEvents: "box-only" },
  spent: { pointerEvents: "none" }
});
