import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// Android rejects both while the app has no window, and so no screen to keep on.
const ignore = () => {};

export default {
  hold: (tag) => activateKeepAwakeAsync(tag).catch(ignore),
  release: (tag) => deactivateKeepAwake(tag).catch(ignore)
};
