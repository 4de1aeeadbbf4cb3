import { readFileSync } from "node:fs";
import * as reanimated from "react-native-reanimated";
import * as worklets from "react-native-worklets";

// Jest compiles most of these two without their worklets.
const LIBRARIES = { ...reanimated, ...worklets };
const isWorklet = (name, value) => worklets.isWorkletFunction(value) || LIBRARIES[name] === value;
const staysOnJS = (file) => readFileSync(file, "utf8").includes(".runOnJS(true)");

function canBeCopied(value) {
  if (typeof value !== "object" || value === null || reanimated.isSharedValue(value)) return true;
  const isPlain = Array.isArray(value) || (value.constructor === Object && !("current" in value));
  return isPlain && Object.values(value).every(canBeCopied);
}

/**
 * In a browser and in Jest a worklet is an ordinary function. On a phone it runs on another thread,
 * with a copy of what it captures, and can call only other worklets.
 */
export default function watchWorklets(report) {
  // The worklets plugin sets this on each one that is made.
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Function.prototype, "__initData", {
    set(value) {
      Object.defineProperty(this, "__initData", { value });
      const { code, location } = value;
      if (location.includes("node_modules")) return;

      for (const [name, captured] of Object.entries(this.__closure)) {
        const isCalled = captured && new RegExp(`(?<![\\w.])${name}(\\?\\.)?\\(`).test(code);
        if (isCalled && !isWorklet(name, captured) && !staysOnJS(location))
          report(`${location}: ${name} is no worklet`);
        if (!canBeCopied(captured)) report(`${location}: a worklet cannot take ${name} along`);
      }
    }
  });
}
