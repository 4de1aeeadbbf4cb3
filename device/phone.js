import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { Dimensions, Platform } from "react-native";

const { width, height, scale } = Dimensions.get("screen");

export default {
  os: Platform.OS,
  appVersion: Constants.expoConfig.version,
  languages: getLocales().map((locale) => locale.languageCode),
  screen: { width: Math.round(width * scale), height: Math.round(height * scale) }
};
