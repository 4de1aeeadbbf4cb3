import { expect, jest, test } from "@jest/globals";
import "@shopify/flash-list/jestSetup";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry, StyleSheet } from "react-native";
import "react-native-gesture-handler/jestSetup";
import en from "../../locales/en/index.js";
import createStandInServer from "../support/standInServer.js";
import createFakePhone from "./native/fakePhone.js";

// It talks to Metro, which is not running.
jest.mock("@expo/metro-runtime", () => ({}));

const { albums, common, onboarding } = en;
const laidOut = new WeakSet();

/** Jest lays nothing out, so each view that asks is told a likely size. */
function layOutNewViews() {
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props.onLayout
  )) {
    if (laidOut.has(view)) continue;
    laidOut.add(view);
    const height = StyleSheet.flatten(view.props.style)?.flex ? 640 : 48;
    view.props.onLayout({
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
      persist() {}
    });
  }
}

async function settle() {
  for (let round = 0; round < 6; round++) {
    await act(async () => {
      layOutNewViews();
      await jest.advanceTimersByTimeAsync(100);
    });
  }
}

function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  return settle();
}

function launchEntry(phone) {
  const services = phone.launch();
  Object.assign(services, createStandInServer().servicesFor(services));
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index.js");
  const App = register.mock.calls.find(([name]) => name === "main")[1]();
  render(<App />);
  return settle();
}

test("the production entry leads a new owner to a photo, an album and every tab", async () => {
  jest.useFakeTimers();
  const errors = jest.spyOn(console, "error");
  const warnings = jest.spyOn(console, "warn").mockImplementation();
  const phone = createFakePhone({ profile: process.env.EXPO_OS });
  phone.photos.addMany([{}, {}, {}]);
  phone.photos.setAccess("undetermined");
  await launchEntry(phone);

  expect(screen.getByText(onboarding.welcome.find.title)).toBeOnTheScreen();
  await press("button", onboarding.welcome.skip);
  await press("button", onboarding.signIn.start);
  expect(screen.getByText(onboarding.access.title)).toBeOnTheScreen();
  expect(phone.prompts.shown).toEqual([]);
  await press("button", common.continue);
  expect(screen.getAllByTestId("photo")).toHaveLength(3);

  fireEvent.press(screen.getAllByTestId("photo")[0]);
  await settle();
  expect(screen.getByTestId("pager")).toBeOnTheScreen();
  await press("button", albums.add.action);
  fireEvent.changeText(screen.getByDisplayValue(""), "Xiva");
  await press("button", albums.create);
  for (const name of [common.back, albums.title, /^Xiva/]) await press("button", name);
  expect(screen.getByTestId("page")).toBeOnTheScreen();
  await press("button", albums.arrange.title);
  expect(screen.getByTestId("arranged")).toBeOnTheScreen();
  for (let depth = 3; depth > 0; depth--) await press("button", common.back);

  for (const tab of ["screenshots", "cleanup", "capsules", "vault"]) {
    await press("tab", common.tabs[tab]);
    expect(screen.getByRole("tab", { name: common.tabs[tab] })).toBeSelected();
  }
  expect(errors).not.toHaveBeenCalled();
  // Jest's views have no native tags, and it loads the draggable list's old build, not its source.
  const onlyInJest = /animatedRef is not init|outdated JSX transform/;
  expect(warnings.mock.calls.filter(([text]) => !onlyInJest.test(text))).toEqual([]);
});
