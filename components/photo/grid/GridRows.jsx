import { memo, useEffect, useLayoutEffect, useState } from "react";
import useSignal from "../../../contexts/useSignal.js";
import CellControl from "./CellControl.jsx";
import CellPicture from "./CellPicture.jsx";
import MonthHeading from "./MonthHeading.jsx";

const CATCH_UP_AFTER = 150;

const Layer = memo(function Layer({ Part, slots, ...cell }) {
  return slots.map((place, slot) => place && <Part key={slot} {...place} {...cell} />);
});

/** The headings and cells near the screen. Nothing else is drawn again as rows scroll by. */
export default function GridRows({ gridWindow, headingProps, shared }) {
  // As state, since `useSignal` would make React draw inside each scroll event.
  const [drawn, setDrawn] = useState(() => gridWindow.drawn.peek());
  useLayoutEffect(() => gridWindow.drawn.subscribe(setDrawn), [gridWindow]);
  const pinnedSection = useSignal(gridWindow.pinnedSection);
  const { layout, slots, restingSlots, sections } = drawn;
  const cell = { width: layout.cellWidth, height: layout.cellHeight, shared };

  useEffect(() => {
    if (!drawn.isBehind) return undefined;
    const timer = setTimeout(gridWindow.catchUp, CATCH_UP_AFTER);
    return () => clearTimeout(timer);
  }, [gridWindow, drawn]);

  // A touch during a fling only stops it, so the controls sit it out unless they show marks.
  return (
    <>
      {sections
        .filter((section) => section !== pinnedSection)
        .map(({ month, top }) => (
          <MonthHeading key={month.key} month={month} top={top} {...headingProps} />
        ))}
      <Layer Part={CellPicture} slots={slots} {...cell} />
      <Layer
        Part={CellControl}
        slots={shared.selection?.isActive ? slots : restingSlots}
        {...cell}
      />
    </>
  );
}
