import { paints } from "../../../constants/colors.js";

/** The ink line around each painted shape. */
export const outline = { stroke: paints.ink, strokeWidth: 2 };
export const fineOutline = { stroke: paints.ink, strokeWidth: 1.4 };
