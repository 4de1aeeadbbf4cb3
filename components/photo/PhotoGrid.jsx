import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useCollection } from "../../contexts/CollectionContext.js";
import EmptyList from "../common/EmptyList.jsx";
import GridScroller from "./grid/GridScroller.jsx";
import layOutGrid from "./grid/layOutGrid.js";
import { HEADING_HEIGHT } from "./grid/MonthHeading.jsx";
import useFrame from "./useFrame.js";
import usePhotoLabel from "./usePhotoLabel.js";

/**
 * Three columns over `list`: a timeline, with month headings, or an array of ids.
 *
 * `onOpen(id, reveal)` is a tap; calling `reveal(lastId)` later scrolls to that photo. A cell shows
 * `photoOf(id)`, by default the library's, or else `<Picture id>`, under `<Overlay id>`, and
 * `labelOf(id)` names it. Both functions are tracked, and all four must keep their identity.
 * `header` scrolls with the rows, `empty` stands in for them, and `bottomRoom` is left after them.
 */
export default function PhotoGrid({
  list,
  selection,
  onOpen,
  photoOf,
  labelOf,
  Picture,
  Overlay,
  header,
  empty,
  bottomRoom = 0
}) {
  const { library } = useCollection();
  const describe = usePhotoLabel();
  const screen = useWindowDimensions();
  const [frame, measureFrame] = useFrame();
  const [headerFrame, measureHeader] = useFrame();
  const { width, height } = frame ?? screen;
  const top = (header && headerFrame?.height) || 0;

  const layout = useMemo(
    () => layOutGrid(list, { width, height, top, bottomRoom, headingHeight: HEADING_HEIGHT }),
    [list, width, height, top, bottomRoom]
  );
  const cellProps = useMemo(() => {
    const source = photoOf ?? (Picture ? null : library.photo);
    return { selection, photoOf: source, labelOf, describe, Picture, Overlay };
  }, [library, selection, photoOf, labelOf, describe, Picture, Overlay]);

  return (
    <View onLayout={measureFrame} style={styles.grid}>
      {list.length ? (
        <GridScroller
          wanted={layout}
          cellProps={cellProps}
          hidesRows={header && !headerFrame}
          onOpen={onOpen}
        >
          {header && (
            <View onLayout={measureHeader} style={styles.header}>
              {header}
            </View>
          )}
        </GridScroller>
      ) : (
        <EmptyList header={header}>{empty}</EmptyList>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: "hidden" },
  header: { position: "absolute", top: 0, width: "100%" }
});
