import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { CLOTHS } from "../../../constants/albums.js";
import { space } from "../../../constants/layout.js";
import paper from "../../../constants/paper.js";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import { measureWriting } from "./handwriting.js";
import Writing from "./Writing.jsx";

const FLOURISH = { width: 168, height: 22 };
const SCROLLS =
  "M2 11C22 17 40 4 60 9C70 12 68 19 62 17C56 14 64 5 74 11M166 11C146 17 128 4 108 9C98 12 100 19 106 17C112 14 104 5 94 11";
const SHORT_NAME = 24;
const MOST_LINES = 4;

const styleOf = (name, hand) => (name.length > SHORT_NAME ? hand.longTitle : hand.title);

export function titleHeight(name, hand, area) {
  const style = styleOf(name, hand);
  const written = Math.min(
    measureWriting(name, style).heightAt(area.width),
    MOST_LINES * style.lineHeight
  );
  return Math.max(area.height / 4, written + FLOURISH.height + hand.caption.lineHeight + space.l);
}

function spanOf(ids, takenAt) {
  let [first, last] = [Infinity, -Infinity];
  for (const id of ids) {
    const time = takenAt(id);
    if (time < first) first = time;
    if (time > last) last = time;
  }
  return ids.length ? [first, last] : [];
}

/** The head of the first page: the album's name, and the months that it covers. */
export default function Title({ album, hand, height }) {
  const { albums, library } = useCollection();
  const format = useFormat();
  const { id, name, cloth } = album;
  const span = useLive(() => spanOf(albums.photos(id), library.takenAt), [albums, library, id]);

  return (
    <View style={[styles.title, { height }]}>
      <Writing centered numberOfLines={MOST_LINES} style={[styleOf(name, hand), styles.name]}>
        {name}
      </Writing>
      <Svg aria-hidden {...FLOURISH}>
        <Path d={SCROLLS} fill="none" stroke={paper.rule} strokeWidth={1.2} strokeLinecap="round" />
        <Path d="M84 4l5 7l-5 7l-5 -7z" fill={CLOTHS[cloth].spine} />
      </Svg>
      <Writing centered color="secondText" numberOfLines={1} style={hand.date}>
        {[...new Set(span.map(format.month))].join(" – ")}
      </Writing>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: "center", justifyContent: "flex-end", paddingBottom: space.l },
  name: { alignSelf: "stretch" }
});
