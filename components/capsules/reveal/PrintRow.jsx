import { StyleSheet, View } from "react-native";
import { space } from "../../../constants/layout.js";
import { chunks } from "../../../utils/chunks.js";
import { tiltOf } from "../../paper/byHand.js";
import KeptPrint from "../KeptPrint.jsx";

// In stage widths.
const ALONE = { across: 0.84, down: 1.05, tilt: 2.5 };
const PAIRED = { across: 0.47, down: 0.6, tilt: 5 };

/** One large print, then two small ones, and so on. */
export const intoRows = (photoIds) =>
  [...chunks(photoIds, 3)]
    .flatMap(([large, ...small]) => [[large], small])
    .filter((row) => row.length);

export default function PrintRow({ ids, width, onOpen }) {
  const isAlone = ids.length === 1;
  const { across, down, tilt } = isAlone ? ALONE : PAIRED;
  return (
    <View style={styles.row}>
      {ids.map((id, column) => (
        <KeptPrint
          key={column}
          id={id}
          isDated={isAlone}
          maxWidth={across * width}
          maxHeight={down * width}
          tilt={tiltOf(id, tilt)}
          onOpen={onOpen}
          style={column > 0 && styles.overlapping}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: space.m },
  overlapping: { marginLeft: -space.s, marginTop: space.xl }
});
