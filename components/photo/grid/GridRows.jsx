import { useEffect } from "react";
import useSignal from "../../../contexts/useSignal.js";
import GridCell from "./GridCell.jsx";
import MonthHeading from "./MonthHeading.jsx";

const SPARE_ROWS_DELAY = 100;

/** The headings and cells near the screen. Nothing else is drawn again as rows scroll by. */
export default function GridRows({ gridWindow, pinnedSection, headingProps, shared }) {
  const { layout, slots, sections } = useSignal(gridWindow.drawn);
  const cell = { width: layout.cellWidth, height: layout.cellHeight, shared };

  useEffect(() => {
    if (!gridWindow.lacksSpareRows.peek()) return undefined;
    const timer = setTimeout(gridWindow.drawSpareRows, SPARE_ROWS_DELAY);
    return () => clearTimeout(timer);
  }, [gridWindow, slots]);

  return (
    <>
      {sections
        .filter((section) => section !== pinnedSection)
        .map(({ month, top }) => (
          <MonthHeading key={month.key} month={month} top={top} {...headingProps} />
        ))}
      {slots.map((place, slot) => place && <GridCell key={slot} {...place} {...cell} />)}
    </>
  );
}
