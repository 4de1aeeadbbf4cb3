import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useServices } from "../../contexts/GalleryContext.js";
import useBottomInset from "../../contexts/useBottomInset.js";
import useLive from "../../contexts/useLive.js";
import Button from "../common/Button.jsx";
import MascotMessage from "../common/MascotMessage.jsx";
import Page from "../common/Page.jsx";
import Text from "../common/Text.jsx";
import TitleBar from "../common/TitleBar.jsx";
import ArrangeRow from "./ArrangeRow.jsx";
import useArranging from "./useArranging.js";

// The list walks all that it is given at each draw, so it is given a stretch at a time.
const STRETCH = 60;
// Further than a finger goes to begin a scroll, or the drag would take every touch.
const ACTIVATION_DISTANCE = 20;
// It finds a new order by joining the keys, and 1 then 11 must differ from 11 then 1.
const keyOf = (id) => `${id},`;

export default function ArrangeScreen({ album }) {
  const { t } = useTranslation("albums");
  const { albums } = useCollection();
  const { haptics } = useServices();
  const list = useLive(() => albums.photos(album.id), [albums, album.id]);
  const near = Number(useLocalSearchParams().near);
  const [from, setFrom] = useState(near in list ? near - (near % STRETCH) : 0);
  const [to, setTo] = useState(from + 2 * STRETCH);
  // A dropped row stays where it fell while its place is being saved.
  const [dropped, setDropped] = useState(null);
  // The list lets go of a row, without saying so, when its rows change.
  const [liftedFrom, setLiftedFrom] = useState(null);
  const rows = useMemo(() => dropped ?? list.slice(from, to), [dropped, list, from, to]);
  const { move, offerMoves, sortByDate } = useArranging(album.id);
  const paddingBottom = useBottomInset() + space.m;

  function lift() {
    setLiftedFrom(rows);
    haptics.impact();
  }

  async function drop({ from: lifted, to: landed, data }) {
    setLiftedFrom(null);
    setDropped(data);
    await move(rows[lifted], rows[landed]);
    setDropped(null);
  }

  function drawRow({ item: id, drag, isActive }) {
    const stepBy = (step, end) =>
      id === end ? undefined : () => move(id, list[list.indexOf(id) + step]);
    return (
      <ArrangeRow
        albumId={album.id}
        id={id}
        isHeld={isActive}
        onHold={drag}
        onPress={() => offerMoves(id)}
        onUp={stepBy(-1, list[0])}
        onDown={stepBy(1, list.at(-1))}
      />
    );
  }

  const byDate = list.length > 1 && (
    <Button kind="text" label={t("arrange.byDate")} onPress={sortByDate} />
  );
  const header = (
    <>
      <Text variant="small" color="secondText" centered style={styles.hint}>
        {list.length > 0 && t("arrange.hint")}
      </Text>
      {from > 0 && (
        <Button kind="text" label={t("arrange.earlier")} onPress={() => setFrom(from - STRETCH)} />
      )}
    </>
  );

  return (
    <Page header={<TitleBar title={t("arrange.title")} action={byDate} />}>
      <DraggableFlatList
        data={rows}
        keyExtractor={keyOf}
        renderItem={drawRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<MascotMessage mood="sleepy" title={t("empty.title")} />}
        activationDistance={ACTIVATION_DISTANCE}
        windowSize={7}
        // The scroller's own gesture, which a quick drag would otherwise begin.
        enabled={liftedFrom !== rows}
        onDragBegin={lift}
        onPlaceholderIndexChange={() => haptics.select()}
        onDragEnd={drop}
        onEndReached={() => to < list.length && setTo(to + STRETCH)}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={{ paddingBottom }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  hint: { paddingHorizontal: space.list, paddingBottom: space.s }
});
