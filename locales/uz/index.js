import albums from "./albums.js";
import capsules from "./capsules.js";
import cleanup from "./cleanup.js";
import common from "./common.js";
import errors from "./errors.js";
import library from "./library.js";
import onboarding from "./onboarding.js";
import screenshots from "./screenshots.js";
import settings from "./settings.js";
import trash from "./trash.js";
import vault from "./vault.js";

export default {
  albums,
  capsules,
  cleanup,
  common,
  errors,
  library,
  onboarding,
  screenshots,
  settings,
  trash,
  vault
};
