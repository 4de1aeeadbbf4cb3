import { setStringAsync } from "expo-clipboard";
import { withCodedFailures } from "./failures.js";

export default withCodedFailures({
  async copy(text) {
    await setStringAsync(text);
  }
});
