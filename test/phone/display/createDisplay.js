import { jest } from "@jest/globals";
import { act, screen } from "@testing-library/react-native/pure";
import { DeviceEventEmitter, Dimensions, Keyboard, Linking, Platform } from "react-native";
import findFaults from "./findFaults.js";
import layOut from "./layOut.js";
import { around, isModal, nameOf, viewOf, within } from "./views.js";

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const DECODED = { width: 1200, height: 900 };
const KEYBOARD_HEIGHT = 300;
const ROUNDS = 3;
const ROUND_TIME = 100;

function moveKeyboard(way, height) {
  const endCoordinates = { screenY: Dimensions.get("window").height - height, height };
  for (const when of ["Will", "Did"])
    DeviceEventEmitter.emit(`keyboard${when}${way}`, { endCoordinates });
}

/** Plays the phone's display and its owner, and tells `report` of what would go wrong there. */
export default function createDisplay(report) {
  const lastEvents = new WeakMap();
  const askedModals = new Set();
  let shownModals = [];
  let hasChanged = true;
  let root;
  let frames;

  function tell(handler, nativeEvent) {
    if (!handler || lastEvents.get(handler) === JSON.stringify(nativeEvent)) return;
    lastEvents.set(handler, JSON.stringify(nativeEvent));
    handler({ nativeEvent, persist() {} });
  }

  // iOS shows one at a time, and drops one that comes too soon.
  function presentModals(modals) {
    const isAsked = ({ identifier }) => askedModals.has(identifier);
    const staying = modals.filter(({ identifier }) => shownModals.includes(identifier));
    const coming = modals.filter((modal) => !isAsked(modal));
    const admitted = Platform.OS === "ios" ? coming.slice(0, staying.length ? 0 : 1) : coming;
    coming.forEach(({ identifier }) => askedModals.add(identifier));
    admitted.forEach(({ onShow }) => onShow?.());
    staying.forEach(({ visible, onDismiss }) => visible || onDismiss());
    shownModals = [...staying, ...admitted]
      .filter(({ visible }) => visible)
      .map(({ identifier }) => identifier);
  }

  function read() {
    if (!hasChanged) return;
    hasChanged = false;
    root = viewOf(screen.toJSON());
    frames = layOut(root);
  }

  function draw() {
    for (const [{ props }, layout] of frames) {
      tell(props.onLayout, { layout });
      tell(props.onLoad, { source: DECODED });
      tell(props.onInsetsChange, { insets: INSETS, frame: layout });
    }
    presentModals(
      within(root)
        .filter(isModal)
        .map(({ props }) => props)
    );
  }

  async function after(action) {
    await act(async () => void action?.());
    read();
    for (let round = 0; round < ROUNDS; round++) {
      await act(() => {
        draw();
        return jest.advanceTimersByTimeAsync(ROUND_TIME);
      });
      read();
    }
    findFaults(root, frames).forEach(report);
  }

  function find(name, isWanted) {
    const isOnTop = (view) => around(view).find(isModal)?.props.identifier === shownModals.at(-1);
    const candidates = within(root).filter((view) => isWanted(view.props) && isOnTop(view));
    const names = candidates.map((view) => view.props["aria-label"] ?? nameOf(view));
    const at = names.includes(name)
      ? names.lastIndexOf(name)
      : names.findIndex((each) => each.includes(name));
    if (at < 0) throw new Error(`No "${name}" among: ${[...new Set(names)].join(" | ")}`);
    return candidates[at];
  }

  return {
    after,
    noteChange: () => (hasChanged = true),
    wait: (time) => after(() => jest.advanceTimersByTime(time)),
    /** The frame of the text or label in front that has these words. Throws if there is none. */
    see: (words) =>
      frames.get(find(words, (props) => props.accessibilityLabel || props.ellipsizeMode)),

    async tap(...names) {
      for (const name of names) {
        await after(() => {
          if (Keyboard.isVisible()) moveKeyboard("Hide", 0);
          find(name, (props) => props.onClick && !props.accessibilityState?.disabled).props.onClick(
            {}
          );
        });
      }
    },

    openLink: (url) =>
      after(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }))),

    scroll: (y) =>
      after(() =>
        find("", (props) => props.testID === "grid").props.onScroll({
          nativeEvent: { contentOffset: { y } }
        })
      ),

    type: (label, text) =>
      after(() => {
        moveKeyboard("Show", KEYBOARD_HEIGHT);
        find(label, (props) => props.onChangeText).props.onChangeText(text);
      })
  };
}
