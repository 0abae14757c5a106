import type { KeyValueStore, TokenVault } from "@haulpost/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

// The iOS default cannot be read while the phone is locked, which is when most pings are sent.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: KeyValueStore = AsyncStorage;

const vaultAt = (key: string): TokenVault => ({
  read: () => SecureStore.getItemAsync(key, KEYCHAIN),
  write: (token) => SecureStore.setItemAsync(key, token, KEYCHAIN),
  clear: () => SecureStore.deleteItemAsync(key, KEYCHAIN),
});

export const tokenVault: TokenVault = vaultAt("haulpost.access-token");
export const signOutVault: TokenVault = vaultAt("haulpost.signed-out-tokens");
