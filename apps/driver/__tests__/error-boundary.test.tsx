import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "../src/components/ErrorBoundary";
import { readLog } from "../src/platform/log";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));

test("a screen that crashes offers a way back, and another try", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error("Broken screen");
    return <Text>Working again</Text>;
  }
  const onBack = jest.fn();
  render(
    <ErrorBoundary onBack={onBack}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  expect(await readLog()).toContain("Could not draw a screen");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(onBack).toHaveBeenCalledTimes(1);

  isBroken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Working again")).toBeOnTheScreen();
});
