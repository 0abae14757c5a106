// Lets this file import the project's other TypeScript.
import "tsx/cjs";
import { text } from "@haulpost/core";
import type { ExpoConfig } from "expo/config";
import { withStorageCap } from "./plugins/with-storage-cap";
import { version } from "./package.json";

const APP_ID = process.env.HAULPOST_APP_ID || "app.haulpost.driver";
const BRAND = "#D62828";
const NOTIFICATION_ICON = "./assets/notification-icon.png";
const { usage } = text.device;

const isPlainHttp = /^\s*http:/i.test(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

const config: ExpoConfig = {
  name: "Haulpost",
  slug: "haulpost",
  scheme: "haulpost",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  experiments: { baseUrl: "/app" },
  extra: { hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) } },
  android: {
    package: APP_ID,
    // A restored backup would bring back an old queue and an old location task.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND,
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // A development build loads its code over the local network. iOS ignores the first key beside the second.
      NSAppTransportSecurity: isPlainHttp
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: usage.localNetwork,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: BRAND },
  plugins: [
    ["expo-build-properties", { android: { usesCleartextTraffic: isPlainHttp } }],
    [
      "expo-location",
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission: usage.location,
        locationAlwaysAndWhenInUsePermission: usage.backgroundLocation,
        locationAlwaysPermission: usage.backgroundLocation,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      { cameraPermission: usage.camera, photosPermission: usage.photos, microphonePermission: false },
    ],
    ["expo-notifications", { icon: NOTIFICATION_ICON, color: BRAND, enableRemoteNotifications: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#111111" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    "expo-background-task",
    "expo-task-manager",
  ],
};

export default withStorageCap(config);
