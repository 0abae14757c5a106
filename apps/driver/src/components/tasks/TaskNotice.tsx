import type { TaskView } from "@haulpost/client";
import { text } from "@haulpost/core";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import type { ComponentProps, ReactElement } from "react";
import { Banner, PillButton } from "../../ui";
import { useWriteToDispatcher } from "../chat/use-write-to-dispatcher";

const { withdrawn, completed, stepMissing, undone, handover } = text.tasks;

function noticeOf(task: TaskView, hasNewChanges: boolean): ComponentProps<typeof Banner> | null {
  if (task.withdrawn)
    return {
      tone: "neutral",
      icon: Ban,
      title: `${text.sync.taskChanged}.`,
      message: withdrawn[task.withdrawn].message,
    };
  if (!task.nextStep) {
    const message = task.syncState === "sent" ? completed.sent : completed.unsent;
    return { tone: "success", icon: CircleCheck, title: completed.title, message };
  }
  const status = text.statuses[task.nextStep.status];
  if (task.isStepMissing)
    return { tone: "warning", icon: Undo2, title: stepMissing.title, message: stepMissing.message(status) };
  // The rest would only repeat the list of new changes.
  if (hasNewChanges) return null;
  if (task.isNextStepUndone)
    return { tone: "warning", icon: Undo2, title: undone.title(status), message: undone.message };
  return task.history.at(-1)?.isOwn === false ? { tone: "info", icon: Users, ...handover } : null;
}

/** Says when a task has left its usual course: withdrawn, completed, sent back a step, or taken over. */
export function TaskNotice({
  task,
  hasNewChanges,
}: {
  task: TaskView;
  hasNewChanges: boolean;
}): ReactElement {
  const writeToDispatcher = useWriteToDispatcher();
  const notice = noticeOf(task, hasNewChanges);
  return (
    <>
      {notice && <Banner {...notice} testID="task-notice" />}
      {task.withdrawn && (
        <PillButton
          look="outlined"
          compact
          label={text.report.writeToDispatcher}
          onPress={() => writeToDispatcher(text.tasks.messageAbout(task.number))}
          testID="write-about-task"
        />
      )}
    </>
  );
}
