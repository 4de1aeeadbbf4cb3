import "@expo/metro-runtime";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { SIGNED_IN_PATH } from "../constants/links.js";

// The sign-in popup only hands its address back, so none of the app's modules run in it.
if (window.opener && location.pathname === `/${SIGNED_IN_PATH}`) maybeCompleteAuthSession();
else require("./browser/switchOn.js").default();
