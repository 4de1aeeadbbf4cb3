import { jest } from "@jest/globals";
import { NativeModules } from "react-native";
import { expoModules, turboModules } from "./modules.js";
import { resetSystem } from "./system.js";

process.env.EXPO_PUBLIC_SERVER_URL = "https://sandiq.invalid";

// jest-expo replaces this library's JavaScript too, and only its native side should be fake.
jest.unmock("expo-file-system/legacy");

const core = require("expo-modules-core");

// The preset poses as Expo Go, where Sandiq cannot run.
for (const finder of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const findPresetMock = core[finder];
  core[finder] = (name) => (name === "ExpoGo" ? null : (expoModules[name] ?? findPresetMock(name)));
}
for (const [name, module] of Object.entries(expoModules)) module.__expo_module_name__ = name;
Object.assign(NativeModules, turboModules);
resetSystem();
