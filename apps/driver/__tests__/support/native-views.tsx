// Libraries that draw natively, as their own test doubles or as plain views.
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-image", () => ({ Image: "ExpoImage" }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});
