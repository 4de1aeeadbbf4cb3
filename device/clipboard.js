import { setStringAsync } from "expo-clipboard";

export default {
  async copy(text) {
    await setStringAsync(text);
  }
};
