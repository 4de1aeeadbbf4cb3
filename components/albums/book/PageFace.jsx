import { Fragment, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../../constants/layout.js";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import { tiltOf } from "../../paper/byHand.js";
import Print from "../../paper/Print.jsx";
import { ratioOf } from "../../paper/printShape.js";
import arrangePage, { findRoom } from "./arrangePage.js";
import { handFor } from "./handwriting.js";
import Note, { measureNote } from "./Note.jsx";
import Sprig, { SPRIG_SIZE } from "./Sprig.jsx";
import Title, { titleHeight } from "./Title.jsx";
import Writing from "./Writing.jsx";

const MARGIN = { top: space.list, right: space.list, bottom: space.xl, left: space.xl };
// A long print is laid straighter, so that no corner strays further than this.
const MOST_STRAY = 5;

const mostTilt = ({ width, height }) =>
  Math.min(3, ((2 * MOST_STRAY) / Math.max(width, height)) * (180 / Math.PI));

/** What is pasted and written on one page: the album's photos from `start` up to `end`. */
export default function PageFace(props) {
  const { album, page, start, end, width, height, isCurrent, onOpen, onWrite } = props;
  const { albums, library } = useCollection();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { id: albumId, name } = album;
  const ids = useLive(
    () => albums.photos(albumId).slice(start, end),
    [albums, albumId, start, end]
  );
  const ratios = useLive(() => ids.map(library.photo).map(ratioOf), [library, ids]);
  const captions = useLive(
    () => ids.map((id) => albums.caption(albumId, id)),
    [albums, albumId, ids]
  );
  const dates = useLive(
    () => ids.map((id) => (library.isVisible(id) ? format.date(library.takenAt(id)) : "")),
    [library, format, ids]
  );

  const { hand, headroom, notes, arrangement, bare } = useMemo(() => {
    const hand = handFor(width, fontScale);
    const whole = {
      width: width - MARGIN.left - MARGIN.right,
      height: height - MARGIN.top - MARGIN.bottom
    };
    const headroom = page === 0 ? titleHeight(name, hand, whole) : 0;
    const area = { ...whole, height: whole.height - headroom };
    const notes = dates.map((date, at) => ({ date, caption: captions[at] }));
    const items = ratios.map((ratio, at) => ({
      ratio,
      writing: measureNote(notes[at], hand)
    }));
    const arrangement = items.length ? arrangePage(items, area, page) : [];
    return { hand, headroom, notes, arrangement, bare: findRoom(arrangement, area, SPRIG_SIZE) };
  }, [page, name, width, height, fontScale, ratios, captions, dates]);

  function paste({ print, note, textAlign }, at) {
    const id = ids[at];
    const tilt = tiltOf(id, mostTilt(print));
    return (
      <Fragment key={id}>
        <Print
          corners
          id={id}
          maxWidth={print.width}
          maxHeight={print.height}
          tilt={tilt}
          disabled={!isCurrent}
          onPress={() => onOpen(id)}
          style={[styles.print, { top: print.top, left: print.left }]}
        />
        <Note
          {...{ ...notes[at], hand, textAlign, tilt }}
          room={note}
          disabled={!isCurrent}
          onPress={() => onWrite(id)}
        />
      </Fragment>
    );
  }

  return (
    <>
      <View style={styles.margins}>
        {page === 0 && <Title album={album} hand={hand} height={headroom} />}
        <View style={styles.area}>
          {bare && <Sprig seed={page + albumId} style={bare} />}
          {arrangement.map(paste)}
        </View>
      </View>
      {page > 0 && (
        <Writing aria-hidden color="secondText" style={styles.number}>
          {page + 1}
        </Writing>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  margins: { position: "absolute", ...MARGIN },
  area: { flex: 1 },
  print: { position: "absolute" },
  number: { position: "absolute", alignSelf: "center", bottom: 0, fontSize: 15 }
});
