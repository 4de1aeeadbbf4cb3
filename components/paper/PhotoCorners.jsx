import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import paper from "../../constants/paper.js";

const OVERHANG = 2.5;
const LONGEST_LEG = 23;

/** The four paper pockets that hold a print of that size on its page. */
export default function PhotoCorners({ width, height }) {
  const right = width + 2 * OVERHANG;
  const bottom = height + 2 * OVERHANG;
  const leg = Math.min(LONGEST_LEG, 11 + Math.min(width, height) / 16);

  // Each corner, with the directions that lead inwards from it.
  const corners = [
    [0, 0, 1, 1],
    [right, 0, -1, 1],
    [0, bottom, 1, -1],
    [right, bottom, -1, -1]
  ];
  const triangles = (inset, side) =>
    corners
      .map(([x, y, dx, dy]) => {
        const tip = `M${x + dx * inset} ${y + dy * inset}`;
        return `${tip}h${dx * side}l${-dx * side} ${dy * side}z`;
      })
      .join("");

  return (
    <View aria-hidden style={styles.corners}>
      <Svg width={right} height={bottom}>
        <Path d={triangles(0, leg)} fill={paper.corner} />
        <Path
          d={triangles(3, leg - 10)}
          fill="none"
          stroke={paper.cornerCrease}
          strokeWidth={0.7}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { position: "absolute", top: -OVERHANG, left: -OVERHANG, pointerEvents: "none" }
});
