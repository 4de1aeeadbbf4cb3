import { AuthenticationType, supportedAuthenticationTypesAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { failingAs, withCodedFailures } from "./failures.js";

// A guarded keychain item, unlike authenticateAsync, notices a newly enrolled finger or face. It has
// a service of its own, so that such a change costs no other item its key.
const guarded = (key, prompt) => ({
  keychainService: `biometrics.${key}`,
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  ...(prompt && { authenticationPrompt: prompt })
});

export default withCodedFailures({
  async kind() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    // Where Android has both, its face unlock is seldom strong enough to guard a key.
    return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
  },
  save: (key, secret, prompt) =>
    failingAs("declined", () => SecureStore.setItemAsync(key, secret, guarded(key, prompt))),
  read: (key, prompt) =>
    failingAs("declined", () => SecureStore.getItemAsync(key, guarded(key, prompt))),
  remove: (key) => failingAs("save_failed", () => SecureStore.deleteItemAsync(key, guarded(key)))
});
