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

const across = (...stops) => ({
  start: [0, 0],
  end: [1, 0],
  locations: stops.map(([location]) => location),
  colors: stops.map(([, color]) => color)
});

/** How light falls across a surface, from its left edge to its right, as a gradient's props. */
export const lighting = {
  gutter: across([0, shade(0.3)], [0.14, shade(0.1)], [0.5, shade(0.03)], [1, shade(0)]),
  underFold: across([0, shade(0.45)], [0.35, shade(0.14)], [1, shade(0)]),
  fold: across(
    [0, shade(0.26)],
    [0.2, shade(0)],
    [0.2, light(0)],
    [0.42, light(0.7)],
    [1, light(0)]
  ),
  cover: across(
    [0, shade(0.35)],
    [0.04, light(0.16)],
    [0.08, shade(0.05)],
    [0.115, shade(0.5)],
    [0.14, light(0.14)],
    [0.4, light(0.02)],
    [1, shade(0.14)]
  )
};
