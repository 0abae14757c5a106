// Libraries that draw natively, as their own test doubles or as plain views.
jest.mock("react-native-gesture-handler", () => ({ GestureHandlerRootView: "GestureRoot" }));
jest.mock("react-native-zoom-toolkit", () => ({
  ResumableZoom: "Zoom",
  fitContainer: (_shape, stage) => stage,
}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const window = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: window,
    measureFirstChildLayout: window,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});
for (const view of ["AndroidSvgView", "IOSSvgView", "Path", "Circle", "Ellipse", "Line", "Rect"])
  jest.doMock(`react-native-svg/lib/commonjs/fabric/${view}NativeComponent`, () => ({
    __esModule: true,
    default: require("./native/svg").strictSvgView(`RNSVG${view}`),
  }));
jest.mock("react-native-screens", () => {
  const screens = jest.requireActual("react-native-screens");
  return { ...screens, ScreenStackItem: require("./native/screens").withTransition(screens.ScreenStackItem) };
});
jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: require("./native/screens").Modal,
}));
