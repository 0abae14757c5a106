import type { KeyValueStore, TokenVault } from "@haulpost/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ownsStore } from "./start-problem.web";

/** Every call waits for the tab's lock, so two tabs never write one queue. */
export const storage: KeyValueStore = {
  getItem: (key) => ownsStore.then(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => ownsStore.then(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => ownsStore.then(() => AsyncStorage.removeItem(key)),
  getAllKeys: () => ownsStore.then(() => AsyncStorage.getAllKeys()),
};

const vaultAt = (key: string): TokenVault => ({
  read: () => storage.getItem(key),
  write: (token) => storage.setItem(key, token),
  clear: () => storage.removeItem(key),
});

export const tokenVault: TokenVault = vaultAt("haulpost.access-token");
export const signOutVault: TokenVault = vaultAt("haulpost.signed-out-tokens");
