// The form for one step of one task. It makes a new report, or corrects one that failed.
import type { TaskView } from "@haulpost/client";
import { stepKey, text } from "@haulpost/core";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useState } from "react";
import { StatusForm } from "../components/report/StatusForm";
import { UnsentForm } from "../components/report/UnsentForm";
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
  const { status, pointId } = corrects.report;
  return { task, step: { status, pointId }, corrects };
}

function whyClosed(task: TaskView | undefined, isCorrection: boolean): string {
  if (!task || task.withdrawn) return text.sync.taskChanged;
  return isCorrection ? text.sync.notCorrectable : text.sync.stepNotNext;
}

export function StatusConfirm({ navigation, route: { params } }: StackProps<"StatusConfirm">): ReactElement {
  const driver = useDriver();
  const { run, problem } = useAttempt();
  // Saving moves the task on, and the form must stay as it is while it slides away.
  const [beingSent, setBeingSent] = useState<ReportSubject | null>(null);
  const task = useTask(params.taskId, beingSent?.task);
  const subject = beingSent ?? (task && subjectOf(task, params));

  if (!subject) {
    const withdrawnStep = task?.withdrawn && task.steps.find((step) => stepKey(step) === params.stepKey);
    return (
      <PageFrame title={task?.number ?? text.tasks.title} onBack={navigation.goBack}>
        <EmptyHint
          icon={Ban}
          title={text.report.closed.title}
          hint={whyClosed(task, params.correctsId !== undefined)}
          action={{ label: text.report.closed.back, onPress: navigation.goBack }}
          testID="form-closed"
        />
        {task && withdrawnStep && <UnsentForm task={task} step={withdrawnStep} />}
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
