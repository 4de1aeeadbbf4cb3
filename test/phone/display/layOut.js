import { Dimensions } from "react-native";
import { loadYoga } from "yoga-layout/load";
import { isModal, isText, within } from "./views.js";

// Average letters, in ems.
const LETTER_WIDTHS = { "Caveat-Bold": 0.42, MaterialDesignIcons: 1 };
const USUAL_LETTER_WIDTH = 0.55;

const LENGTHS = /^(flex(Grow|Shrink|Basis)?|(m(in|ax)W|w)idth|(m(in|ax)H|h)eight|aspectRatio)$/;
const EDGED = /^(margin|padding|border)(Top|Right|Bottom|Left|Horizontal|Vertical)?(?:Width)?$/;
const INSETS = { inset: "all", top: "top", right: "right", bottom: "bottom", left: "left" };
const GAPS = { gap: "all", rowGap: "row", columnGap: "column" };
const CHOICES = {
  alignContent: ["setAlignContent", "align"],
  alignItems: ["setAlignItems", "align"],
  alignSelf: ["setAlignSelf", "align"],
  display: ["setDisplay", "display"],
  flexDirection: ["setFlexDirection", "flex-direction"],
  flexWrap: ["setFlexWrap", "wrap"],
  justifyContent: ["setJustifyContent", "justify"],
  overflow: ["setOverflow", "overflow"],
  position: ["setPositionType", "position-type"]
};

let Yoga;
export const prepareLayout = async () => void (Yoga = await loadYoga());

const constant = (kind, name) => Yoga[`${kind}-${name}`.replaceAll("-", "_").toUpperCase()];
const setterOf = (name) => `set${name[0].toUpperCase()}${name.slice(1)}`;

function applyStyle(node, name, value) {
  const [, edged, edge = "all"] = EDGED.exec(name) ?? [];
  if (LENGTHS.test(name)) node[setterOf(name)](value);
  else if (edged) node[setterOf(edged)](constant("edge", edge), value);
  else if (INSETS[name]) node.setPosition(constant("edge", INSETS[name]), value);
  else if (GAPS[name]) node.setGap(constant("gutter", GAPS[name]), value);
  else if (CHOICES[name]) node[CHOICES[name][0]](constant(CHOICES[name][1], value));
}

function measureText(view) {
  const { allowFontScaling, maxFontSizeMultiplier, numberOfLines } = view.props;
  const { fontFamily, fontSize = 14, lineHeight = fontSize } = view.style;
  const { fontScale } = Dimensions.get("window");
  const scale =
    allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const text = within(view).flatMap(({ content }) => content.filter((part) => !part.type));
  const letterWidth = scale * fontSize * (LETTER_WIDTHS[fontFamily] ?? USUAL_LETTER_WIDTH);
  const length = Math.ceil([...text.join("")].length * letterWidth);

  return (room) => {
    const width = room < length ? room : length;
    const lines = Math.min(Math.ceil(length / Math.max(1, width)), numberOfLines || Infinity);
    return { width, height: lines * lineHeight * scale };
  };
}

/**
 * Each view's frame by the phone's own layout engine, with `left` and `top` on the display. React
 * Native keeps Yoga's old departures from CSS, and its text does not shrink. `likeBrowser` undoes both.
 */
export default function layOut(root, { likeBrowser } = {}) {
  const { width, height } = Dimensions.get("window");
  const config = Yoga.Config.create();
  config.setErrata(likeBrowser ? Yoga.ERRATA_NONE : Yoga.ERRATA_ALL);
  const nodes = new Map();

  function build(view) {
    const node = Yoga.Node.create(config);
    nodes.set(view, node);
    const style = {
      ...(likeBrowser && isText(view) && { flexShrink: 1 }),
      ...view.style,
      ...(isModal(view) && { width, height })
    };
    for (const [name, value] of Object.entries(style))
      if (value != null) applyStyle(node, name, value);
    if (isText(view)) node.setMeasureFunc(measureText(view));
    else if (!view.type.startsWith("RNSVG")) {
      view.children.forEach((child, at) => node.insertChild(build(child), at));
    }
    return node;
  }

  build(root).calculateLayout(width, height);
  const frames = new Map();
  for (const [view, node] of nodes) {
    const { left: x, top: y, ...size } = node.getComputedLayout();
    const outer = frames.get(view.parent);
    const place =
      outer && !isModal(view) ? { left: outer.left + x, top: outer.top + y } : { left: 0, top: 0 };
    frames.set(view, { x, y, width: size.width, height: size.height, ...place });
  }
  nodes.get(root).freeRecursive();
  config.free();
  return frames;
}
