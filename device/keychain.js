import * as SecureStore from "expo-secure-store";
import { failingAs } from "./failures.js";

export default {
  get: (key) => failingAs("storage_unreadable", () => SecureStore.getItemAsync(key)),

  set: (key, value, { inBackground = false } = {}) =>
    failingAs("save_failed", () =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: inBackground
          ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
          : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY
      })
    ),

  remove: (key) =>
    failingAs("save_failed", async () => {
      await SecureStore.deleteItemAsync(key);
      // On iOS a failed delete resolves too.
      if ((await SecureStore.getItemAsync(key)) !== null)
        throw new Error("The item is still there");
    })
};
