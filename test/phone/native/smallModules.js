import { isIOS, nativeModule, system } from "./system.js";

function networkState() {
  const { online, wifi } = system.network;
  const type = wifi ? "WIFI" : "CELLULAR";
  return { type: online ? type : "NONE", isConnected: online, isInternetReachable: online };
}

const network = nativeModule({ getNetworkStateAsync: async () => networkState() });

export function setNetwork(change) {
  Object.assign(system.network, change);
  network.emit("onNetworkStateChanged", networkState());
}

export default {
  ExpoNetwork: network,

  ExponentConstants: nativeModule({
    executionEnvironment: "bare",
    manifest: { name: "Sandiq", slug: "sandiq", scheme: "sandiq", version: "1.0.0" }
  }),

  ExpoScreenCapture: nativeModule({
    preventScreenCapture: async () => system.guards.add("captures"),
    allowScreenCapture: async () => system.guards.delete("captures"),
    ...(isIOS && {
      enableAppSwitcherProtection: async () => system.guards.add("switcher"),
      disableAppSwitcherProtection: async () => system.guards.delete("switcher")
    })
  }),

  ExpoKeepAwake: nativeModule({
    activate: async (tag) => system.awakeTags.add(tag),
    deactivate: async (tag) => system.awakeTags.delete(tag)
  }),

  ExpoHaptics: nativeModule({
    selectionAsync: async () => system.haptics.push("select"),
    impactAsync: async () => system.haptics.push("impact"),
    notificationAsync: async (type) => system.haptics.push(type)
  }),

  ExpoClipboard: nativeModule({ setStringAsync: async (text) => (system.clipboard = text) })
};
