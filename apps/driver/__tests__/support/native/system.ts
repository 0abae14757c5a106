// Storage, ids and the other small modules.
import { randomBytes, randomUUID } from "node:crypto";
import { Platform } from "react-native";
import type { Phone } from "../phone";

export function subscribe(phone: Phone, event: string, listener: (value) => void) {
  phone.events.on(event, listener);
  return { remove: () => void phone.events.off(event, listener) };
}

/** A killed process stops at its next storage call, which never answers. */
export const untilKilled =
  (killed: AbortSignal) =>
  (call) =>
  async (...args) =>
    killed.aborted ? new Promise(() => {}) : call(...args);

export function systemModules(phone: Phone, killed: AbortSignal) {
  const whileAlive = untilKilled(killed);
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
    "expo-localization": { getCalendars: () => [{ timeZone: phone.timeZone }] },
    "expo-battery": {
      // A 32-bit float on both systems, and -1 when unknown.
      getBatteryLevelAsync: async () => Math.fround(phone.batteryLevel),
      isBatteryOptimizationEnabledAsync: async () => Platform.OS === "android" && phone.isBatteryOptimised,
    },
  };
}
