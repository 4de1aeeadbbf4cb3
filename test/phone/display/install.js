import { jest } from "@jest/globals";
import "react-native-gesture-handler/jestSetup";

// The preset replaces these with shells that pass on any prop, and have none of their own styles.
jest.unmock("react-native/Libraries/Components/ScrollView/ScrollView");
jest.unmock("react-native/Libraries/Components/View/View");
jest.unmock("react-native/Libraries/Modal/Modal");
jest.unmock("react-native/Libraries/Text/Text");
jest.unmock("react-native/Libraries/Components/View/ViewNativeComponent");

// The preset's own make six mock functions for every view, which takes longer than drawing it.
function mockNativeView(name) {
  const { Component, createElement } = require("react");
  return class NativeView extends Component {
    _nativeTag = 1;
    measure() {}
    measureLayout() {}
    render() {
      return createElement(name, this.props);
    }
  };
}
jest.mock("react-native/Libraries/ReactNative/requireNativeComponent", () => ({
  __esModule: true,
  default: mockNativeView
}));
jest.mock("react-native/Libraries/NativeComponent/NativeComponentRegistry", () => ({
  get: mockNativeView
}));

// React reads both for every element: the preset's clock records each call, and Jest's stacks are long.
performance.now = () => Date.now();
Error.stackTraceLimit = 8;

// It talks to Metro, which is not running.
jest.mock("@expo/metro-runtime", () => ({}));

// As FlashList's own jestSetup does, but at the width of the window.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const whole = () => ({ x: 0, y: 0, ...require("react-native").Dimensions.get("window") });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: whole,
    measureFirstChildLayout: whole,
    measureItemLayout: () => ({ ...whole(), height: 150 })
  };
});
