// What a native build would be given, read from Expo's own preview of the manifest and the plist.
import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { text } from "@haulpost/core";

async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: join(__dirname, ".."),
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...settings,
      },
    },
  );
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  const { application, "uses-permission": permissions } = android.manifest.manifest;
  const permissionNames = (isRemoved) =>
    permissions
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  return {
    extra,
    ios,
    permissions: permissionNames(false),
    removedPermissions: permissionNames(true),
    application: application[0].$,
    metaData: Object.fromEntries(
      application[0]["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]),
    ),
    gradle: Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value])),
  };
}

let secure;
let lan;

beforeAll(async () => {
  [secure, lan] = await Promise.all([
    introspect({ EXPO_PUBLIC_SERVER_URL: "https://haulpost.example.com" }),
    introspect({
      EXPO_PUBLIC_SERVER_URL: "http://haulpost.example.com:8080",
      GOOGLE_MAPS_ANDROID_KEY: "android-key",
      GOOGLE_MAPS_IOS_KEY: "ios-key",
    }),
  ]);
});

test("Android asks for what background location and notifications need, and no more", () => {
  expect(secure.permissions.sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS may run location and the background task", () => {
  expect(secure.ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "processing"]));
  expect(secure.ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test("each iOS prompt gives the app's own reason, and no unused prompt is declared", () => {
  const { usage } = text.device;
  const prompts = Object.entries(secure.ios.infoPlist).filter(([key]) => key.includes("UsageDescription"));
  expect(Object.fromEntries(prompts)).toEqual({
    NSCameraUsageDescription: usage.camera,
    NSLocalNetworkUsageDescription: usage.localNetwork,
    NSLocationAlwaysAndWhenInUseUsageDescription: usage.backgroundLocation,
    NSLocationAlwaysUsageDescription: usage.backgroundLocation,
    NSLocationWhenInUseUsageDescription: usage.location,
    NSPhotoLibraryUsageDescription: usage.photos,
  });
});

test("no library can bring the microphone back", () => {
  expect(secure.removedPermissions).toContain("RECORD_AUDIO");
});

test("Android's storage cap is raised, and its backup is off", () => {
  expect(secure.gradle.AsyncStorage_db_size_in_MB).toBe("50");
  expect(secure.application["android:allowBackup"]).toBe("false");
});

test("unencrypted traffic is allowed only for an http address", () => {
  expect(secure.application["android:usesCleartextTraffic"]).toBe("false");
  expect(secure.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  expect(lan.application["android:usesCleartextTraffic"]).toBe("true");
  expect(lan.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test("map keys come from the environment, and the app is told when there is none", () => {
  expect(secure.extra.hasMapKey).toEqual({ android: false, ios: false });
  expect(Object.keys(secure.metaData)).not.toContain("com.google.android.geo.API_KEY");
  expect(lan.extra.hasMapKey).toEqual({ android: true, ios: true });
  expect(lan.metaData["com.google.android.geo.API_KEY"]).toBe("android-key");
  expect(lan.ios.infoPlist.GMSApiKey).toBe("ios-key");
});

test("there is no update service, no push entitlement, and no file protection that locks the queue", () => {
  expect(secure.metaData["expo.modules.updates.ENABLED"]).toBe("false");
  expect(secure.ios.entitlements).toEqual({});
});
