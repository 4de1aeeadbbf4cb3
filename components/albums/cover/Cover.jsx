import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { CLOTHS } from "../../../constants/albums.js";
import { paints } from "../../../constants/colors.js";
import { space } from "../../../constants/layout.js";
import paper, { lighting, paperShadow } from "../../../constants/paper.js";
import Text from "../../common/Text.jsx";
import { tiltOf } from "../../paper/byHand.js";
import Print from "../../paper/Print.jsx";
import Cloth from "./Cloth.jsx";

const TALLNESS = 1.32;
const SPINE = "11.5%";
const BAND_PLACES = ["9%", "11%", "88.5%", "90.5%"];
const LARGEST_TEXT = 1.15;
const SHORT_NAME = 12;
const LONGEST_WHOLE_NAME = 24;

/** Whether the label, which cannot grow, shows all of a name as large as the owner reads. */
export const suitsLabel = (name, fontScale) =>
  name.length <= LONGEST_WHOLE_NAME && fontScale <= LARGEST_TEXT;

/** A closed album: ikat boards on a plain spine, with a print and a handwritten label. */
export default function Cover({ album, width, style }) {
  const { id, name, cloth, coverId } = album;
  const fontSize = width * (name.length > SHORT_NAME ? 0.115 : 0.135);

  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.book, { width, height: width * TALLNESS }, style]}
    >
      <View style={[styles.board, styles.back, { backgroundColor: CLOTHS[cloth].spine }]} />
      <View style={styles.pages} />
      <View style={[styles.board, styles.front]}>
        <Cloth name={cloth} />
        <View style={[styles.spine, { backgroundColor: CLOTHS[cloth].spine }]}>
          {BAND_PLACES.map((top) => (
            <View key={top} style={[styles.band, { top }]} />
          ))}
        </View>
        <LinearGradient {...lighting.cover} style={StyleSheet.absoluteFill} />
        <View style={styles.face}>
          {coverId !== null && (
            <Print
              id={coverId}
              maxWidth={width * 0.66}
              maxHeight={width * 0.64}
              border={space.xs}
              tilt={tiltOf(id, 4)}
            />
          )}
          <View style={styles.label}>
            <View style={styles.ruled}>
              <Text
                variant="hand"
                centered
                numberOfLines={2}
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={{ fontSize, lineHeight: fontSize * 1.12 }}
              >
                {name}
              </Text>
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const CORNERS = { borderRadius: 4, borderTopRightRadius: 9, borderBottomRightRadius: 9 };

const styles = StyleSheet.create({
  book: { ...CORNERS, ...paperShadow.book },
  board: { position: "absolute", left: 0, ...CORNERS },
  back: { top: 0, right: 0, bottom: 0 },
  front: { top: 0, right: 5, bottom: 0, overflow: "hidden" },
  pages: {
    position: "absolute",
    top: space.xs,
    right: 1.5,
    bottom: space.xs,
    width: space.m,
    borderRadius: 5,
    backgroundColor: paper.sheet
  },
  spine: { width: SPINE, height: "100%" },
  band: { position: "absolute", width: "100%", height: 1.2, backgroundColor: paints.brass },
  face: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: SPINE,
    alignItems: "center",
    justifyContent: "center",
    gap: space.m
  },
  label: {
    minWidth: "60%",
    maxWidth: "88%",
    padding: 2.5,
    borderRadius: 5,
    backgroundColor: paper.label,
    ...paperShadow.print
  },
  ruled: {
    paddingVertical: 3,
    paddingLeft: space.xs,
    paddingRight: space.hair,
    borderWidth: 1,
    borderColor: paper.rule,
    borderRadius: 3
  }
});
