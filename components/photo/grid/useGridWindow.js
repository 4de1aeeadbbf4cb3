import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { useAnimatedRef } from "react-native-reanimated";
import createGridWindow from "./createGridWindow.js";

/** A window on `layout`, and the moves that take its scroll view along. */
export default function useGridWindow(layout) {
  const [gridWindow] = useState(() => createGridWindow(layout));
  const scrollRef = useAnimatedRef();
  const repeat = useRef(0);

  const moves = useMemo(() => {
    function scrollTo(y) {
      if (y === null) return;
      const scroll = () => scrollRef.current?.scrollTo({ y, animated: false });
      scroll();
      // Android scrolls before it mounts the same frame's content, and so stops at the old end.
      cancelAnimationFrame(repeat.current);
      repeat.current = requestAnimationFrame(scroll);
    }
    return {
      change: (next) => scrollTo(gridWindow.change(next)),
      moveTo: (offset) => scrollTo(gridWindow.moveTo(offset)),
      reveal: (id) => scrollTo(gridWindow.reveal(id))
    };
  }, [gridWindow, scrollRef]);

  useLayoutEffect(() => moves.change(layout), [moves, layout]);
  return { gridWindow, scrollRef, moveTo: moves.moveTo, reveal: moves.reveal };
}
