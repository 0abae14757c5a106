import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from "expo-battery";
import { Linking } from "react-native";
import { log } from "./log";
import { storage } from "./storage";

const ADVICE_KEY = "haulpost.battery-advice";

export async function batteryPct(): Promise<number | null> {
  const level = await log.orNull("read the battery level", getBatteryLevelAsync());
  return level === null || level < 0 ? null : Math.round(level * 100);
}

/** Whether Android may pause the app to save battery, and nobody on this phone has been told. */
export const needsBatteryAdvice = async (): Promise<boolean> =>
  (await isBatteryOptimizationEnabledAsync()) && (await storage.getItem(ADVICE_KEY)) === null;

export function noteBatteryAdviceGiven(): void {
  void log.attempt("note the battery advice", storage.setItem(ADVICE_KEY, "given"));
}

/** The list of all apps. Asking for this one alone takes a permission that Google Play restricts. */
export function openBatterySettings(): void {
  const opening = Linking.sendIntent("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS");
  void log.attempt("open the battery settings", opening);
}
