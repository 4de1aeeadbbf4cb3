import { askOwner, isIOS, nativeModule, system } from "./system.js";

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;
const AUTHENTICATION_TYPES = { fingerprint: [1], face: [2] };

const slotOf = (key, { keychainService = "app" }) => `${keychainService} ${key}`;

function open(item, { authenticationPrompt }) {
  if (isIOS && system.isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error("User interaction is not allowed.");
  }
  if (!item.requireAuthentication) return;
  if (!system.biometrics || !askOwner("biometrics", { prompt: authenticationPrompt })) {
    throw new Error("User canceled the operation.");
  }
}

export function changeEnrolment() {
  for (const [slot, item] of system.secrets) {
    if (item.requireAuthentication) system.secrets.delete(slot);
  }
}

export default {
  ExpoSecureStore: nativeModule({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    canUseBiometricAuthentication: () => system.biometrics !== null,
    async getValueWithKeyAsync(key, options) {
      const item = system.secrets.get(slotOf(key, options));
      if (item) open(item, options);
      return item?.value ?? null;
    },
    async setValueWithKeyAsync(value, key, options) {
      const before = system.secrets.get(slotOf(key, options));
      if (before || !isIOS) open(before ?? options, options);
      system.secrets.set(slotOf(key, options), { ...options, ...before, value });
    },
    deleteValueWithKeyAsync: async (key, options) =>
      void system.secrets.delete(slotOf(key, options))
  }),

  ExpoLocalAuthentication: nativeModule({
    supportedAuthenticationTypesAsync: async () => AUTHENTICATION_TYPES[system.biometrics] ?? [1]
  })
};
