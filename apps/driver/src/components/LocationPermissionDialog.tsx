import type { Tracker } from "@haulpost/client";
import { text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useDriver } from "../use-client";
import { askBackgroundLocation, askForegroundLocation } from "../platform/permissions";
import { ConfirmDialog } from "../ui";

const PROMPTS = { foreground: askForegroundLocation, background: askBackgroundLocation };

/** Explains each of the OS's two location prompts, then opens it. Shows nothing once both are answered. */
export function LocationPermissionDialog({ onDone }: { onDone: () => void }): ReactElement | null {
  const driver = useDriver();
  const access = useStore(driver.tracker.store, (state) => state.access);
  const [isPromptOpen, setPromptOpen] = useState(false);
  if (isPromptOpen || (access !== "unasked" && access !== "foreground")) return null;
  const permission = access === "unasked" ? "foreground" : "background";

  async function ask(): Promise<void> {
    setPromptOpen(true);
    const isGranted = await PROMPTS[permission]();
    await driver.tracker.recheck();
    setPromptOpen(false);
    if (!isGranted || driver.tracker.store.getState().access !== "foreground") onDone();
  }

  return (
    <ConfirmDialog
      visible
      {...text.location.explanations[permission]}
      confirmLabel={text.location.explanations.confirm}
      cancelLabel={text.location.explanations.cancel}
      onConfirm={() => void ask()}
      onCancel={onDone}
      testID="location-primer"
    />
  );
}

/** Shows the OS's prompt for location while the app is in use, and has the client take note of the answer. */
export async function allowForegroundLocation(tracker: Tracker): Promise<void> {
  await askForegroundLocation();
  await tracker.recheck();
}
