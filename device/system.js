import { Platform } from "react-native";

export const isIOS = Platform.OS === "ios";

/** Turns a library's subscription into the function that ends it. */
export const untilEnded = (subscription) => () => subscription.remove();
