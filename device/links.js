import { openSettings, openURL } from "expo-linking";
import { withCodedFailures } from "./failures.js";

export default withCodedFailures({
  open: (url) => openURL(url),
  openSettings: () => openSettings()
});
