// Starts and kills the app's process on a phone. Each start loads the app's own code afresh from index.ts.
import { setInterval, setTimeout } from "node:timers";
import { render, screen } from "@testing-library/react-native";
import { AppState, Linking, Platform, Share } from "react-native";
import { dependencies } from "../../package.json";
import { locationModules } from "./native/location";
import { mapModules } from "./native/maps";
import { networkModules, socketClassFor } from "./native/network";
import { notificationModules } from "./native/notifications";
import { photoModules } from "./native/photos";
import { subscribe, systemModules } from "./native/system";
import type { Phone } from "./phone";

// Loading these once per test file keeps a restart quick, and leaves one React for the app and the renderer.
const SHARED =
  /^(react$|react-native(-svg|-screens)?$|@react-navigation|@shopify|@haulpost\/core|zustand|expo$)/;
for (const name of [
  ...Object.keys(dependencies).filter((name) => SHARED.test(name)),
  "react/jsx-runtime",
  "zod",
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

/** Node and browsers have these, and a phone does not. */
const MISSING_ON_PHONES = { crypto: undefined, MessageEvent: undefined };

/** Gives the function that puts the old ones back. */
function replaceGlobals(values: object) {
  const before = Object.keys(values).map((name) => [name, Object.getOwnPropertyDescriptor(globalThis, name)]);
  for (const [name, value] of Object.entries(values))
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  return () =>
    before.forEach(([name, old]) =>
      old ? Object.defineProperty(globalThis, name, old) : delete globalThis[name],
    );
}

/** Notes the timers that must die with the process. Quick ones are React's or the testing library's, and live on. */
const noting =
  (startTimer, timers: Map<unknown, () => void>) =>
  (run, ms, ...values) => {
    const timer = startTimer(run, ms, ...values);
    if (ms >= 1000) timers.set(timer, run);
    return timer;
  };

/** Loads the bundle with no screen, as Android does for a background task. */
export function startProcess(phone: Phone, serverUrl: string, reload: () => void) {
  const life = new AbortController();
  const modules = {
    ...locationModules(phone),
    ...mapModules(phone),
    ...notificationModules(phone, life.signal),
    ...photoModules(phone),
    ...systemModules(phone, life.signal),
    ...networkModules(phone, life.signal),
  };
  for (const [name, fake] of Object.entries(modules)) jest.doMock(name, () => fake);
  Object.defineProperty(AppState, "currentState", { get: () => phone.appState, configurable: true });
  AppState.addEventListener = (event, listener) => {
    if (event !== "change" && Platform.OS === "ios")
      throw new Error(`${event} is not a supported event type`);
    return subscribe(phone, event === "change" ? "appState" : event, listener);
  };
  Linking.sendIntent = async (action) => {
    if (Platform.OS === "ios") throw new Error("Unsupported");
    phone.intents.push(action);
  };
  Share.share = async ({ message }) => void phone.shared.push(message);
  globalThis.expo.reloadAppAsync = async () => {
    // The activity has already handed its shot to the old module.
    phone.heldShot = null;
    setTimeout(reload);
  };
  Linking.openSettings = async () => void phone.settingsOpened++;
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;

  const [intervals, timeouts] = [new Map(), new Map()];
  let App, client, device, navigator, restoreGlobals;
  jest.isolateModules(() => {
    restoreGlobals = replaceGlobals({
      ...MISSING_ON_PHONES,
      setInterval: noting(setInterval, intervals),
      setTimeout: noting(setTimeout, timeouts),
      FormData: require("react-native/Libraries/Network/FormData").default,
      XMLHttpRequest: require("react-native/Libraries/Network/XMLHttpRequest").default,
      WebSocket: socketClassFor(phone, life.signal),
    });
    require("../../index");
    ({ App } = require("../../src/App"));
    ({ device } = require("../../src/platform/device"));
    ({ navigator } = require("../../src/navigation/navigator"));
    ({ client } = require("../../src/client"));
  });

  let hasScreen = false;
  return {
    client,
    device,
    navigator,
    /** As if each of the app's repeating timers had come due. */
    runIntervals: () => intervals.forEach((run) => run()),
    /** A second call is a new activity in the same process. */
    showScreen() {
      if (hasScreen) screen.unmount();
      phone.hasActivity = true;
      phone.setAppState("active");
      render(<App />);
      hasScreen = true;
    },
    /** Nothing is saved or sent on the way out: storage and the network die first. */
    kill() {
      life.abort();
      if (hasScreen) screen.unmount();
      client.close();
      [...intervals.keys(), ...timeouts.keys()].forEach(clearTimeout);
      phone.events.removeAllListeners();
      phone.runners.clear();
      phone.appState = "background";
      phone.hasActivity = false;
      restoreGlobals();
    },
  };
}
