import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useGallery, useServices } from "../../../contexts/GalleryContext.js";
import useFrame from "../../photo/useFrame.js";
import { useCaptionDialog } from "../useWritingDialogs.jsx";
import Leaves from "./Leaves.jsx";
import PageControls from "./PageControls.jsx";
import paginate from "./pagination.js";

// On a shorter screen, or with larger text, three prints and their notes would crowd a page.
const ROOMY_HEIGHT = 700;

/** An album as a book, open at the photo of a `useCursor`. */
export default function Book({ album, cursor, onOpen }) {
  const { presence } = useGallery();
  const { haptics } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const [frame, measureFrame] = useFrame();
  const captioning = useCaptionDialog(album.id);
  const { list } = cursor;
  const { startOf, pageOf, pageCount } = paginate(list.length, height / fontScale >= ROOMY_HEIGHT);
  const page = pageOf(cursor.index);

  function onTurn(to) {
    presence.noteGesture();
    haptics.select();
    cursor.moveTo(startOf(to));
  }

  return (
    <>
      <View onLayout={measureFrame} style={styles.table}>
        {frame && (
          <Leaves
            {...{ album, frame, page, pageCount, startOf, onTurn, onOpen }}
            onWrite={captioning.write}
          />
        )}
      </View>
      <PageControls page={page} pageCount={pageCount} onTurn={onTurn} />
      {captioning.element}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: "hidden" }
});
