import { NetworkStateType, addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { withCodedFailures } from "./failures.js";
import { untilEnded } from "./system.js";

function toState({ type, isConnected, isInternetReachable }) {
  const online = Boolean(isConnected && isInternetReachable);
  return { online, wifi: online && type === NetworkStateType.WIFI };
}

export default withCodedFailures({
  state: async () => toState(await getNetworkStateAsync()),
  subscribe: (listener) => untilEnded(addNetworkStateListener((state) => listener(toState(state))))
});
