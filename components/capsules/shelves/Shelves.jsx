import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NO_ANCHOR, space } from "../../../constants/layout.js";
import { chunks } from "../../../utils/chunks.js";
import Text from "../../common/Text.jsx";
import useCapsule from "../useCapsule.js";
import DueCard from "./DueCard.jsx";
import OpenedPile from "./OpenedPile.jsx";
import SealedChest from "./SealedChest.jsx";

const SHELVES = {
  due: { Tile: DueCard, columns: 1 },
  sealed: { Tile: SealedChest, columns: 2 },
  opened: { Tile: OpenedPile, columns: 2 }
};

/** Each state's heading, which has no `ids`, and then its rows. Tracked. */
export const rowsOf = (capsules) =>
  Object.entries(SHELVES).flatMap(([state, { columns }]) => {
    const rows = Array.from(chunks(capsules.inState(state), columns), (ids) => ({ state, ids }));
    return rows.length ? [{ state }, ...rows] : [];
  });

function Place({ id, state, onOpen }) {
  const { Tile, columns } = SHELVES[state];
  const capsule = useCapsule(id);
  return (
    <View style={[styles.place, { width: `${100 / columns}%` }]}>
      {capsule && <Tile capsule={capsule} onPress={() => onOpen(id)} />}
    </View>
  );
}

export default function Shelves({ rows, onOpen }) {
  const { t } = useTranslation("capsules");
  const scroller = useRef(null);
  useScrollToTop(scroller);

  const drawRow = ({ item: { state, ids } }) =>
    ids ? (
      <View style={styles.row}>
        {ids.map((id, column) => (
          <Place key={column} id={id} state={state} onOpen={onOpen} />
        ))}
      </View>
    ) : (
      <Text role="heading" variant="hand" style={styles.heading}>
        {t(`shelves.${state}`)}
      </Text>
    );

  return (
    <FlashList
      ref={scroller}
      data={rows}
      keyExtractor={({ state, ids }) => `${state} ${ids}`}
      getItemType={({ state, ids }) => (ids ? state : "heading")}
      renderItem={drawRow}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.m },
  heading: { paddingHorizontal: space.list, paddingTop: space.l },
  row: { flexDirection: "row", paddingHorizontal: space.list / 2 },
  place: { padding: space.list / 2 }
});
