import type { KeyValueStore, TokenVault } from "@haulpost/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ownsStore } from "./start-problem.web";

const TOKEN_KEY = "haulpost.access-token";

/** Every call waits for the tab's lock, so two tabs never write one queue. */
export const storage: KeyValueStore = {
  getItem: (key) => ownsStore.then(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => ownsStore.then(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => ownsStore.then(() => AsyncStorage.removeItem(key)),
  getAllKeys: () => ownsStore.then(() => AsyncStorage.getAllKeys()),
};

export const tokenVault: TokenVault = {
  read: () => storage.getItem(TOKEN_KEY),
  write: (token) => storage.setItem(TOKEN_KEY, token),
  clear: () => storage.removeItem(TOKEN_KEY),
};
