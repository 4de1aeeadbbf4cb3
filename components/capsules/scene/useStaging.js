import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

const WIDEST = 460;
const MOUTH_DEPTH = 1.12;

// Where the prints settle, by how many there are: centre x and y, the room's width and height, all
// in stage widths, and a tilt in degrees. The first lies on top.
const SPREADS = [
  [[0.5, 0.45, 0.86, 0.84, -3]],
  [
    [0.39, 0.3, 0.68, 0.56, -6],
    [0.63, 0.65, 0.64, 0.52, 6]
  ],
  [
    [0.5, 0.62, 0.66, 0.56, -2],
    [0.3, 0.27, 0.5, 0.46, -9],
    [0.7, 0.28, 0.5, 0.46, 8]
  ],
  [
    [0.31, 0.26, 0.54, 0.48, -6],
    [0.7, 0.69, 0.52, 0.46, 5],
    [0.72, 0.31, 0.48, 0.46, 8],
    [0.28, 0.66, 0.48, 0.46, -8]
  ],
  [
    [0.5, 0.47, 0.6, 0.5, -2],
    [0.28, 0.24, 0.47, 0.4, -8],
    [0.72, 0.23, 0.47, 0.4, 7],
    [0.27, 0.74, 0.47, 0.4, 6],
    [0.73, 0.73, 0.47, 0.4, -7]
  ]
];

export const PRINTS_ON_STAGE = SPREADS.length;

function stage(width, count) {
  const square = (centreY, side) => ({
    top: (centreY - side / 2) * width,
    left: (0.5 - side / 2) * width,
    width: side * width,
    height: side * width
  });
  const spread = SPREADS[Math.min(count, PRINTS_ON_STAGE) - 1] ?? [];

  return {
    width,
    openHeight: 1.32 * width,
    shutHeight: width,
    medallion: square(0.5, 0.94),
    light: square(MOUTH_DEPTH, 1.5),
    shutChest: square(0.47, 0.62),
    /** Its centre, which is also its mouth, and its side. */
    openChest: { x: width / 2, y: MOUTH_DEPTH * width, side: 0.42 * width },
    slots: spread.map(([x, y, across, down, tilt]) => ({
      x: x * width,
      y: y * width,
      width: across * width,
      height: down * width,
      tilt
    }))
  };
}

/**
 * Where everything in a scene with that many photos stands. To leave room below it on a short
 * screen, the stage is no wider than `heightShare` of the screen's height.
 */
export default function useStaging(count, heightShare = 1) {
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, heightShare * screen.height, WIDEST);
  return useMemo(() => stage(width, count), [width, count]);
}
