import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Binding, { AROUND_PAGE } from "./Binding.jsx";
import Leaf from "./Leaf.jsx";
import PageFace from "./PageFace.jsx";
import useTurning from "./useTurning.js";

// Earlier pages lie on top.
const NEIGHBOURS = [1, 0, -1];

/** The open book in a `frame`, with only the pages next to the open one mounted. */
export default function Leaves({
  album,
  frame,
  page,
  pageCount,
  startOf,
  onTurn,
  onOpen,
  onWrite
}) {
  const width = frame.width - AROUND_PAGE.left - AROUND_PAGE.right;
  const height = frame.height - AROUND_PAGE.top - AROUND_PAGE.bottom;
  const lastPage = pageCount - 1;
  const { position, gesture, isDragging } = useTurning({ page, lastPage, width, onTurn });
  const unlessDragged = (onTap) => (id) => isDragging() || onTap(id);

  function drawLeaf(number) {
    if (number < 0 || number > lastPage) return null;
    const sheet = { page: number, width, height, isCurrent: number === page };
    return (
      <Leaf key={number} position={position} {...sheet}>
        <PageFace
          album={album}
          start={startOf(number)}
          end={startOf(number + 1)}
          onOpen={unlessDragged(onOpen)}
          onWrite={unlessDragged(onWrite)}
          {...sheet}
        />
      </Leaf>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="book" collapsable={false} style={[styles.book, { width, height }]}>
        <Binding cloth={album.cloth} />
        {NEIGHBOURS.map((step) => drawLeaf(page + step))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  book: { position: "absolute", top: AROUND_PAGE.top, left: AROUND_PAGE.left }
});
