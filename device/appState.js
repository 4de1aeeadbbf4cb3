import { AppState } from "react-native";
import { untilEnded } from "./system.js";

// While iOS launches the app, the state can also be "unknown".
const known = (state) => (state === "active" || state === "background" ? state : "inactive");

export default {
  current: () => known(AppState.currentState),
  subscribe: (listener) =>
    untilEnded(AppState.addEventListener("change", (state) => listener(known(state))))
};
