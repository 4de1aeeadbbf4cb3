import useSignal from "../../../contexts/useSignal.js";
import GridCell from "./GridCell.jsx";
import MonthHeading from "./MonthHeading.jsx";

/** The headings and cells near the screen. Nothing else is drawn again as rows scroll by. */
export default function GridRows({ gridWindow, pinnedSection, headingProps, shared }) {
  const { layout, slots, sections } = useSignal(gridWindow.drawn);
  const cell = { width: layout.cellWidth, height: layout.cellHeight, shared };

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
