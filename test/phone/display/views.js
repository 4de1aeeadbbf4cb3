import { StyleSheet } from "react-native";

export const isText = ({ type }) => /^RCT(Selectable|Virtual)?Text$/.test(type);
export const isModal = ({ type }) => type === "RCTModalHostView";
export const isScroller = ({ type }) => /^(RCT|AndroidHorizontal)ScrollView$/.test(type);

const isScreenBehind = ({ type, props }) =>
  type === "RNSScreen" && (props["aria-hidden"] || props.activityState === 0);

/** A rendered tree as the views that the phone is given, less the screens that lie behind. */
export function viewOf({ type, props, children }, parent) {
  const view = { type, props, parent, style: StyleSheet.flatten(props.style) ?? {} };
  view.content = (children ?? [])
    .filter((child) => !isScreenBehind(child))
    .map((child) => (child.type ? viewOf(child, view) : child));
  view.children = view.content.filter((child) => child.type);
  return view;
}

export function within(view, found = []) {
  found.push(view);
  view.children.forEach((child) => within(child, found));
  return found;
}

export const around = ({ parent }) => (parent ? [parent, ...around(parent)] : []);

/** What a screen reader would call it. */
export function nameOf({ props, content }) {
  if (props.accessibilityElementsHidden) return "";
  const parts = () => content.map((part) => (part.type ? nameOf(part) : part));
  return props.accessibilityLabel ?? parts().filter(Boolean).join(" ");
}
