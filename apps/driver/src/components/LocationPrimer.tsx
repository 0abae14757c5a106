import { text } from "@haulpost/core";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { askBackgroundLocation, askForegroundLocation } from "../platform/permissions";
import { ConfirmDialog } from "../ui";

const PROMPTS = { foreground: askForegroundLocation, background: askBackgroundLocation };

/** Explains each of the OS's two location prompts, then opens it. Shows nothing once both are answered. */
export function LocationPrimer({ onDone }: { onDone: () => void }): ReactElement | null {
  const access = useStore(client.tracker.store, (state) => state.access);
  const [isPromptOpen, setPromptOpen] = useState(false);
  if (isPromptOpen || (access !== "unasked" && access !== "foreground")) return null;
  const permission = access === "unasked" ? "foreground" : "background";

  async function ask(): Promise<void> {
    setPromptOpen(true);
    const isGranted = await PROMPTS[permission]();
    await client.tracker.recheck();
    setPromptOpen(false);
    if (!isGranted || client.tracker.store.getState().access !== "foreground") onDone();
  }

  return (
    <ConfirmDialog
      visible
      {...text.location.primer[permission]}
      confirmLabel={text.location.primer.confirm}
      cancelLabel={text.location.primer.cancel}
      onConfirm={() => void ask()}
      onCancel={onDone}
      testID="location-primer"
    />
  );
}
