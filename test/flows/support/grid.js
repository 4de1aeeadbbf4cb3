/** The cells in view, in reading order. They are recycled, so the page's own order is another. */
export const cellsInView = (page) =>
  page
    .getByTestId("photo")
    .filter({ visible: true })
    .evaluateAll((cells) =>
      cells
        .filter((cell) => cell.isConnected)
        .map((cell) => {
          const frame = cell.closest("[data-testid=grid]").getBoundingClientRect();
          const { x, y, bottom } = cell.getBoundingClientRect();
          const isInView = bottom > frame.top && y < frame.bottom;
          return isInView && !cell.closest("[aria-hidden=true]") && { name: cell.ariaLabel, x, y };
        })
        .filter(Boolean)
        .sort((a, b) => a.y - b.y || a.x - b.x)
    );
