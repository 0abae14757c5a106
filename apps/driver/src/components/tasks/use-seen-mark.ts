import type { TaskView } from "@haulpost/client";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { client } from "../../client";
import { useDriver } from "../../use-client";

/**
 * Marks a task as seen while it is in front of the driver, and gives the version after which its changes are
 * still shown as new. They are until the driver leaves the task or sends its next status.
 */
export function useSeenMark({ id, seenVersion, unseenChanges, history }: TaskView): number {
  const driver = useDriver();
  const isForeground = useStore(client.connection.store, (state) => state.isForeground);
  const isInFront = useIsFocused() && isForeground;
  const hasNews = seenVersion === 0 || unseenChanges.length > 0;
  useEffect(() => {
    if (!isInFront || !hasNews) return;
    driver.tasks.markSeen(id);
    // Nothing else checks in while no task is under way, and the dispatcher may be waiting for this.
    void driver.refresh();
  }, [driver, id, isInFront, hasNews, seenVersion]);

  const [since, setSince] = useState({ version: seenVersion, reports: history.length });
  if (history.length !== since.reports)
    setSince({
      version: history.length > since.reports ? seenVersion : since.version,
      reports: history.length,
    });
  return Math.min(since.version, seenVersion);
}
