import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import createApp from "./App.js";
import services from "./device/index.js";

registerRootComponent(createApp(services));
