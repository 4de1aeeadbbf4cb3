import { openSettings, openURL } from "expo-linking";
import { failingAs } from "./failures.js";

export default {
  open: (url) => failingAs("phone_failed", () => openURL(url)),
  openSettings: () => failingAs("phone_failed", openSettings)
};
