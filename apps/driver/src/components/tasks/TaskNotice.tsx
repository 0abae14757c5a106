import type { TaskView } from "@haulpost/client";
import { text } from "@haulpost/core";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { Banner } from "../../ui";

/** Says when a task has left its usual course: withdrawn, completed, or sent back a step. */
export function TaskNotice({ task }: { task: TaskView }): ReactElement | null {
  const { withdrawn, completed, stepMissing } = text.tasks;
  if (task.withdrawn) {
    const { message } = withdrawn[task.withdrawn];
    return (
      <Banner
        tone="neutral"
        icon={Ban}
        title={`${text.sync.taskChanged}.`}
        message={message}
        testID="task-notice"
      />
    );
  }
  if (task.stage === "ended") {
    const message = task.syncState === "sent" ? completed.sent : completed.unsent;
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        title={completed.title}
        message={message}
        testID="task-notice"
      />
    );
  }
  if (task.isStepMissing && task.nextStep) {
    const message = stepMissing.message(text.statuses[task.nextStep.status]);
    return (
      <Banner tone="warning" icon={Undo2} title={stepMissing.title} message={message} testID="task-notice" />
    );
  }
  return null;
}
