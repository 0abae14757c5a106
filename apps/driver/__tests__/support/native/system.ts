// Storage, ids, notifications and the other small modules.
import { randomBytes, randomUUID } from "node:crypto";
import { Platform } from "react-native";
import type { Phone } from "../phone";

export function subscribe(phone: Phone, event: string, listener: (value) => void) {
  phone.events.on(event, listener);
  return { remove: () => void phone.events.off(event, listener) };
}

/** A killed process stops at its next storage call, which never answers. */
export function systemModules(phone: Phone, killed: AbortSignal) {
  const whileAlive =
    (call) =>
    async (...args) =>
      killed.aborted ? new Promise(() => {}) : call(...args);

  const notificationPermission = () => ({
    granted: phone.notificationsGrant === "granted",
    canAskAgain: true,
  });

  return {
    "@react-native-async-storage/async-storage": {
      getItem: whileAlive((key) => phone.storage.get(key) ?? null),
      setItem: whileAlive((key, value) => void phone.storage.set(key, value)),
      removeItem: whileAlive((key) => void phone.storage.delete(key)),
      getAllKeys: whileAlive(() => [...phone.storage.keys()].reverse()),
    },
    "expo-secure-store": {
      getItemAsync: whileAlive((key) => phone.keychain.get(key) ?? null),
      setItemAsync: whileAlive((key, value) => void phone.keychain.set(key, value)),
      deleteItemAsync: whileAlive((key) => void phone.keychain.delete(key)),
    },
    "expo-crypto": { randomUUID, getRandomValues: (array) => (array.set(randomBytes(array.length)), array) },
    "expo-constants": { expoConfig: { extra: { hasMapKey: { [Platform.OS]: phone.hasMapKey } } } },
    "expo-network": { addNetworkStateListener: (listener) => subscribe(phone, "network", listener) },
    "expo-notifications": {
      AndroidImportance: { HIGH: 6 },
      setNotificationChannelAsync: async () => null,
      getPermissionsAsync: async () => notificationPermission(),
      async requestPermissionsAsync() {
        phone.notificationsGrant = "granted";
        return notificationPermission();
      },
      scheduleNotificationAsync: async ({ content }) => phone.notifications.push(content),
      getLastNotificationResponse: () => phone.lastTap,
      clearLastNotificationResponse: () => (phone.lastTap = null),
      addNotificationResponseReceivedListener: (listener) => subscribe(phone, "tap", listener),
    },
  };
}
