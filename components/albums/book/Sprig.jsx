import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { paints } from "../../../constants/colors.js";

export const SPRIG_SIZE = { width: 76, height: 108 };

// A tulip, a pomegranate and a cotton boll: stems, then leaves, then the flower and its lines.
const SPRIGS = [
  {
    stems: "M42 102C36 84 35 62 38 42",
    leaves:
      "M40 94C24 86 15 70 14 54C28 62 37 76 40 94zM39 86C44 72 52 63 64 58C61 72 52 82 39 86z",
    bloom: "M38 43C26 41 22 28 25 13L32 21L39 7L45 21L54 14C55 30 50 42 38 43z",
    lines: "M32 21C36 28 38 35 38 43M45 21C42 25 39 30 37 34",
    paint: paints.lacquer
  },
  {
    stems: "M10 12C26 18 37 32 40 54M28 24C40 20 50 21 58 26",
    leaves:
      "M20 18C12 24 10 33 12 42C20 36 23 27 20 18zM44 21C47 12 55 7 65 7C62 16 54 21 44 21zM56 25C64 29 68 37 67 46C59 41 55 33 56 25z",
    bloom: "M40 54C64 48 69 84 47 90L51 99L44 96L41 103L37 96L31 100L34 90C12 84 17 49 40 54z",
    lines: "M28 65C25 70 26 76 29 80M44 66v2M50 70v2M44 73v2M49 78v2M39 70v2",
    paint: paints.lacquer
  },
  {
    stems: "M32 103C38 86 40 68 39 48",
    leaves:
      "M39 54L20 47L30 44H48L58 47zM37 84C26 84 16 78 11 66C24 66 33 73 37 84zM38 76C44 66 54 62 66 64C60 74 50 79 38 76z",
    bloom: "M39 46C26 53 11 42 16 31C18 26 22 24 26 24C24 6 54 6 52 24C68 25 65 54 39 46z",
    lines: "M39 46C37 35 33 27 26 24M39 46C41 35 45 27 52 24",
    paint: paints.cream
  }
];

/** A small painted plant, for a corner that the prints leave bare. */
export default function Sprig({ seed, style }) {
  const { stems, leaves, bloom, lines, paint } = SPRIGS[seed % SPRIGS.length];
  return (
    <View aria-hidden style={[styles.sprig, style]}>
      <Svg {...SPRIG_SIZE}>
        <G stroke={paints.ink} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={stems} strokeWidth={1.3} />
          <Path d={leaves} fill={paints.leaf} />
          <Path d={bloom} fill={paint} />
          <Path d={lines} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sprig: { position: "absolute", opacity: 0.6, transform: [{ scale: 0.88 }], pointerEvents: "none" }
});
