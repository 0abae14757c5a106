import type { TaskView } from "@haulpost/client";
import { text } from "@haulpost/core";
import type { ReactElement } from "react";
import type { Tone } from "../../theme";
import { StateTag } from "../../ui";

const TONES: Record<TaskView["stage"], Tone> = { upcoming: "info", active: "danger", ended: "success" };

export function TaskTag({ task }: { task: TaskView }): ReactElement {
  return task.withdrawn ? (
    <StateTag tone="neutral" label={text.tasks.withdrawn[task.withdrawn].tag} />
  ) : (
    <StateTag tone={TONES[task.stage]} label={text.statuses[task.status]} />
  );
}
