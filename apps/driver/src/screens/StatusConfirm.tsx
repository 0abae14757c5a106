// The form for one step of one task. It makes a new report, or corrects one that failed.
import { type ShownStep, type TaskView, hasForm, statusForm } from "@haulpost/client";
import { matchStep, seenStep, stepKey, text } from "@haulpost/core";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useState } from "react";
import { StatusForm } from "../components/report/StatusForm";
import { UnsentForms } from "../components/report/UnsentForm";
import type { ReportForm, ReportSubject } from "../components/report/use-report-form";
import { useAttempt } from "../components/use-attempt";
import type { StackProps, StackRoutes } from "../navigation/routes";
import { haptics } from "../platform/haptics";
import { EmptyHint, PageFrame } from "../ui";
import { useDriver, useTask } from "../use-client";

/** Null when there is no longer anything to send, because the task moved on while the form was open. */
function subjectOf(task: TaskView, params: StackRoutes["StatusConfirm"]): ReportSubject | null {
  if (params.correctsId === undefined) {
    const step = task.nextStep;
    return step && stepKey(step) === params.stepKey ? { task, step, corrects: null } : null;
  }
  const corrects = task.history.find(({ id }) => id === params.correctsId)?.queued;
  if (!corrects?.remedy) return null;
  return { task, step: { ...seenStep(task.points, corrects.report), ...corrects.report }, corrects };
}

/** What is typed belongs to the stop and the truck that the form opened with, so it must not go under others. */
const hasChangedUnder = (opened: ShownStep, task: TaskView): boolean =>
  !hasForm(task, statusForm(task.id, opened)) || matchStep(task.points, task.reported, opened) === null;

export function StatusConfirm({ navigation, route: { params } }: StackProps<"StatusConfirm">): ReactElement {
  const driver = useDriver();
  const { run, problem } = useAttempt();
  // Saving moves the task on, and the form must stay as it is while it slides away.
  const [beingSent, setBeingSent] = useState<ReportSubject | null>(null);
  const task = useTask(params.taskId, beingSent?.task);
  const [opened] = useState(params.correctsId === undefined ? task?.nextStep : null);
  const hasChanged = !task || task.withdrawn !== null || (!!opened && hasChangedUnder(opened, task));
  const subject = beingSent ?? (hasChanged ? null : subjectOf(task, params));

  if (!subject) {
    const movedOn = params.correctsId === undefined ? text.sync.stepNotNext : text.sync.notCorrectable;
    return (
      <PageFrame title={task?.number ?? text.tasks.title} onBack={navigation.goBack}>
        <EmptyHint
          icon={Ban}
          title={text.report.closed.title}
          hint={hasChanged ? text.sync.taskChanged : movedOn}
          action={{ label: text.report.closed.back, onPress: navigation.goBack }}
          testID="form-closed"
        />
        {task && <UnsentForms task={task} closedStepKey={params.stepKey} />}
      </PageFrame>
    );
  }

  const send = async ({ figures, draft }: ReportForm): Promise<void> => {
    const { taskId, correctsId } = params;
    setBeingSent(subject);
    try {
      await driver.outbox.reportStatus({
        taskId,
        step: subject.step,
        figures,
        photos: draft.photos,
        comment: draft.comment,
        correctsId,
      });
    } catch (error) {
      setBeingSent(null);
      haptics.error();
      throw error;
    }
    haptics.success();
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <StatusForm
      subject={subject}
      sending={{ busy: beingSent !== null, problem }}
      onSend={(form) => run(() => send(form))}
      onBack={navigation.goBack}
    />
  );
}
