import { text } from "@haulpost/core";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import { type ReactElement, useEffect } from "react";
import { createStore, useStore } from "zustand";
import { needsBatteryAdvice, noteBatteryAdviceGiven, openBatterySettings } from "../platform/battery";
import { log } from "../platform/log";
import { Banner } from "../ui";

const isAdviceDue = createStore(() => false);

function dismiss(): void {
  isAdviceDue.setState(false);
  noteBatteryAdviceGiven();
}

function followAdvice(): void {
  dismiss();
  openBatterySettings();
}

/** Says, once for each phone, that Android's battery optimisation can pause sharing. */
export function BatteryBanner(): ReactElement | null {
  useEffect(
    () => void log.attempt("read the battery setting", needsBatteryAdvice().then(isAdviceDue.setState)),
    [],
  );
  if (!useStore(isAdviceDue)) return null;
  const { action, ...words } = text.device.battery;
  return (
    <Banner
      tone="info"
      icon={BatteryWarning}
      {...words}
      action={{ label: action, onPress: followAdvice }}
      onDismiss={dismiss}
      testID="battery-banner"
    />
  );
}
