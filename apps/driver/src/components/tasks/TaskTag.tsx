import type { TaskView } from "@haulpost/client";
import { type WindowFlag, text } from "@haulpost/core";
import type { ReactElement } from "react";
import type { Tone } from "../../theme";
import { StateTag } from "../../ui";

// Amber and red are left to time windows.
const TONES: Record<TaskView["stage"], Tone> = {
  upcoming: "neutral",
  active: "info",
  unfinished: "info",
  ended: "success",
};

export function TaskTag({ task }: { task: TaskView }): ReactElement {
  return task.withdrawn ? (
    <StateTag tone="neutral" label={text.tasks.withdrawn[task.withdrawn].tag} />
  ) : (
    <StateTag tone={TONES[task.stage]} label={text.statuses[task.status]} />
  );
}

/** `naming` says whose window it is, where that is not plain from the tag's place. */
export function WindowTag({
  flag,
  naming = String,
}: {
  flag: WindowFlag;
  naming?: (flag: string) => string;
}): ReactElement {
  return (
    <StateTag
      tone={flag.state === "missed" ? "danger" : "warning"}
      label={naming(text.tasks.window[flag.state](flag.minutes))}
      testID={`window-${flag.state}`}
    />
  );
}
