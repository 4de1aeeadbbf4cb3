/** The colours of prints and album pages. */
export default {
  print: "#FFFEFB",
  undeveloped: "#E9E0D6",
  corner: "#4A372E",
  cornerCrease: "#9C8270",
  sheet: "#F5EBD9",
  sheetEdge: "#D9C8AC",
  fibre: "#B79F7B",
  label: "#FFF9EC",
  rule: "#C2A672"
};

const shade = (opacity) => `rgba(58, 36, 20, ${opacity})`;
const light = (opacity) => `rgba(255, 252, 244, ${opacity})`;

export const paperShadow = {
  print: { boxShadow: `0 1px 1px ${shade(0.22)}, 0 3px 7px ${shade(0.18)}` },
  book: { boxShadow: `0 2px 3px ${shade(0.3)}, 0 8px 14px ${shade(0.2)}` },
  pages: { boxShadow: `0 1px 4px ${shade(0.55)}` },
  lifted: { boxShadow: `0 2px 16px ${shade(0.42)}` }
};

/** How light falls across a surface, from its left edge to its right. */
export const lighting = {
  gutter: { colors: [shade(0.3), shade(0.1), shade(0.03), shade(0)], locations: [0, 0.14, 0.5, 1] },
  underFold: { colors: [shade(0.45), shade(0.14), shade(0)], locations: [0, 0.35, 1] },
  fold: {
    colors: [shade(0.3), shade(0.06), light(0.1), light(0.75), light(0)],
    locations: [0, 0.14, 0.2, 0.4, 1]
  },
  cover: {
    colors: [
      shade(0.4),
      light(0.2),
      shade(0.05),
      shade(0.5),
      light(0.18),
      light(0.02),
      shade(0.16)
    ],
    locations: [0, 0.035, 0.08, 0.115, 0.135, 0.4, 1]
  }
};
