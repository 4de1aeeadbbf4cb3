import colors, { paints } from "./colors.js";

/** The colour on which a capsule stands, by its delay. */
export const delayTints = { week: colors.peach, month: paints.turquoise, year: "#A99BD6" };

export const capsulePaints = {
  glow: "#FFF3C9",
  ray: "#FFD47A",
  silk: "#2F7F7D",
  hollow: "#55212A",
  plank: "#C99868",
  plankEdge: "#9F6F47",
  tape: "#E9B3B6"
};

/** How light falls down a letter that was folded in three. */
export const letterFolds = {
  colors: ["#FFFBF0", "#FBF2DF", "#FFFCF3", "#FEF7E8", "#FAF0DB", "#FFFAEE"],
  locations: [0, 0.333, 0.336, 0.664, 0.667, 1]
};
