// What a browser forgives, and a phone does not.
import { Keyboard, Platform } from "react-native";
import styleAttributes from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import layOut from "./layOut.js";
import { around, isModal, isScroller, isText, nameOf, within } from "./views.js";

const ROUNDING = 2;
const ONLY_FOR_THE_BROWSER = ["touchAction"];

function styleFaults({ style }) {
  return Object.entries(style).map(([name, value]) => {
    if (value == null || ONLY_FOR_THE_BROWSER.includes(name)) return null;
    if (!styleAttributes[name]) return `has the unknown style ${name}`;
    const { process = () => value } = styleAttributes[name];
    const taken = process(value);
    const isDropped = taken == null || (taken.length === 0 && value.length > 0);
    // JSON writes NaN and Infinity as null.
    return (isDropped || /null|NaN/.test(JSON.stringify(value))) && `has an unusable ${name}`;
  });
}

function propFaults(view) {
  const { type, props, content, children } = view;
  const adjusts = props.accessibilityActions?.some(({ name }) => name === "increment");
  return [
    !isText(view) && content.length > children.length && "has text outside a Text",
    props["aria-label"] && type !== "TextInput" && "ignores aria-label",
    props["aria-live"] && !props.accessibilityLiveRegion && "ignores aria-live",
    adjusts &&
      Platform.OS === "ios" &&
      (props.role ?? props.accessibilityRole) !== "adjustable" &&
      'needs accessibilityRole="adjustable" and no role, for VoiceOver to move it'
  ];
}

function layoutFaults(view, onPhone, inBrowser) {
  const sizeOf = ({ width, height }) => `${width} × ${height}`;
  const differs = (one) =>
    ["width", "height"].some(
      (side) => Math.abs(onPhone.get(one)[side] - inBrowser.get(one)[side]) > ROUNDING
    );
  const frame = onPhone.get(view);
  if (!frame) return [];

  const isUnderKeyboard = frame.top + frame.height > Keyboard.metrics()?.screenY + ROUNDING;
  return [
    differs(view) &&
      !around(view).some(differs) &&
      `is ${sizeOf(frame)}, and ${sizeOf(inBrowser.get(view))} in a browser`,
    isUnderKeyboard &&
      isScroller(view) &&
      !around(view).some(isScroller) &&
      "ends under the keyboard"
  ];
}

export default function findFaults(root, frames) {
  const inBrowser = layOut(root, { likeBrowser: true });
  return within(within(root).findLast(isModal) ?? root).flatMap((view) =>
    [...styleFaults(view), ...propFaults(view), ...layoutFaults(view, frames, inBrowser)]
      .filter(Boolean)
      .map(
        (fault) =>
          `${view.type} "${nameOf(view).slice(0, 40)}" ${fault}: ${JSON.stringify(view.style)}`
      )
  );
}
