import { StyleSheet, View } from "react-native";
import { CLOTHS } from "../../../constants/albums.js";
import { radius, space } from "../../../constants/layout.js";
import paper, { paperShadow } from "../../../constants/paper.js";
import Cloth from "../cover/Cloth.jsx";
import Paper, { OUTER_CORNERS } from "./Paper.jsx";

const RIM = 11;
const PAGE_EDGES = [6, 4, 2];

/** The room that an open book needs around its right-hand page. */
export const AROUND_PAGE = {
  top: RIM + space.xs,
  right: PAGE_EDGES[0] + RIM + space.s,
  bottom: RIM + space.list,
  left: 19
};

/** What lies under and around the page that is its parent: boards, page edges and the left page. */
export default function Binding({ cloth }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.boards}>
        <View style={styles.cloth}>
          <Cloth name={cloth} scale={0.5} />
        </View>
      </View>
      <View style={[styles.spine, { backgroundColor: CLOTHS[cloth].spine }]} />
      {PAGE_EDGES.map((reach, depth) => (
        <View
          key={reach}
          style={[styles.edge, { right: -reach }, depth === 0 && paperShadow.pages]}
        />
      ))}
      <Paper />
      <View style={styles.leftPage}>
        <Paper />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  boards: {
    position: "absolute",
    top: -RIM,
    right: -RIM - PAGE_EDGES[0],
    bottom: -RIM,
    left: -2 * AROUND_PAGE.left,
    borderRadius: radius.button,
    ...paperShadow.book
  },
  cloth: { flex: 1, overflow: "hidden", borderRadius: radius.button },
  spine: { position: "absolute", top: -RIM, bottom: -RIM, left: -space.xl, width: 2 * space.xl },
  edge: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -2 * AROUND_PAGE.left,
    borderRightWidth: 1,
    borderColor: paper.sheetEdge,
    backgroundColor: paper.sheet,
    ...OUTER_CORNERS
  },
  leftPage: { left: "-100%", flex: 1, transform: [{ scaleX: -1 }] }
});
