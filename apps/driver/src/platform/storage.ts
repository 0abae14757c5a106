import type { KeyValueStore, TokenVault } from "@haulpost/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "haulpost.access-token";
// The iOS default cannot be read while the phone is locked, which is when most pings are sent.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: KeyValueStore = AsyncStorage;

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN),
};
