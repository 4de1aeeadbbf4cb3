import { jest } from "@jest/globals";
import { render } from "@testing-library/react-native/pure";
import { useSegments } from "expo-router";
import { format } from "node:util";
import { Profiler } from "react";
import { AppRegistry, Dimensions } from "react-native";
import createStandInServer from "../../support/standInServer.js";
import createDisplay from "./createDisplay.js";
import { prepareLayout } from "./layOut.js";
import watchWorklets from "./watchWorklets.js";

// The first means only that Jest has no native views. The second is the draggable list's to heed.
const HARMLESS = /animatedRef is not init|InteractionManager has been deprecated/;

/** Starts index.js on a fake phone. `faults` and `routes` fill up as it is used. */
export default async function launchEntry(phone, window) {
  const faults = new Set();
  const routes = new Set();
  const report = (fault) => HARMLESS.test(fault) || faults.add(fault);

  function RouteWatcher() {
    routes.add(useSegments().join("/"));
    return null;
  }

  await prepareLayout();
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });
  Dimensions.set({ window, screen: window });
  watchWorklets(report);
  for (const level of ["error", "warn"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => report(format(...parts).slice(0, 500)));
  }

  const services = phone.launch();
  Object.assign(services, createStandInServer().servicesFor(services));
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../../../index.js");
  const App = register.mock.calls.find(([name]) => name === "main")[1]();
  const display = createDisplay(report);
  render(
    <Profiler id="app" onRender={display.noteChange}>
      <App />
      <RouteWatcher />
    </Profiler>
  );
  await display.after();
  return { ...display, faults, routes };
}
