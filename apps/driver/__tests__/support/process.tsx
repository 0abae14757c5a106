// Starts and kills the app's process on a phone. Each start loads the app's own code afresh from index.ts.
import { render, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { dependencies } from "../../package.json";
import { locationModules } from "./native/location";
import { networkModules, socketClassFor } from "./native/network";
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

/** Loads the bundle with no screen, as Android does for a background task. */
export function startProcess(phone: Phone, serverUrl: string) {
  const life = new AbortController();
  const modules = {
    ...locationModules(phone),
    ...photoModules(phone),
    ...systemModules(phone, life.signal),
    ...networkModules(phone, life.signal),
  };
  for (const [name, fake] of Object.entries(modules)) jest.doMock(name, () => fake);
  Object.defineProperty(AppState, "currentState", { get: () => phone.appState, configurable: true });
  AppState.addEventListener = (event, listener) =>
    subscribe(phone, event === "change" ? "appState" : event, listener);
  Linking.openSettings = async () => void phone.settingsOpened++;
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;

  let App, client, restoreGlobals;
  jest.isolateModules(() => {
    restoreGlobals = replaceGlobals({
      ...MISSING_ON_PHONES,
      FormData: require("react-native/Libraries/Network/FormData").default,
      XMLHttpRequest: require("react-native/Libraries/Network/XMLHttpRequest").default,
      WebSocket: socketClassFor(phone, life.signal),
    });
    require("../../index");
    ({ App } = require("../../src/App"));
    ({ client } = require("../../src/client"));
  });

  let hasScreen = false;
  return {
    client,
    /** A second call is a new activity in the same process. */
    showScreen() {
      if (hasScreen) screen.unmount();
      phone.setAppState("active");
      render(<App />);
      hasScreen = true;
    },
    /** Nothing is saved or sent on the way out: storage and the network die first. */
    kill() {
      life.abort();
      if (hasScreen) screen.unmount();
      client.close();
      phone.events.removeAllListeners();
      phone.runners.clear();
      phone.appState = "background";
      restoreGlobals();
    },
  };
}
