// One task: what has changed, its route, stops, cargo and history, over the one large button for the next status.
import type { TaskView } from "@haulpost/client";
import { stepKey, text } from "@haulpost/core";
import PackageX from "lucide-react-native/icons/package-x";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { LocationBanner } from "../components/LocationBanner";
import { QueueBanner } from "../components/QueueBanner";
import { UnsentForms } from "../components/report/UnsentForm";
import { CargoPanel } from "../components/tasks/CargoPanel";
import { NextStepFooter } from "../components/tasks/NextStepFooter";
import { RefusedReports } from "../components/tasks/RefusedReports";
import { RouteCard } from "../components/tasks/RouteCard";
import { StopLine } from "../components/tasks/StopLine";
import { stopsOf } from "../components/tasks/stops";
import { EarlierChanges, NewChanges } from "../components/tasks/TaskChanges";
import { TaskHistory } from "../components/tasks/TaskHistory";
import { TaskNotice } from "../components/tasks/TaskNotice";
import { useSeenMark } from "../components/tasks/use-seen-mark";
import type { StackProps } from "../navigation/routes";
import { EmptyHint, Loading, PageFrame, Panel, PillButton } from "../ui";
import { useDriver, useTask, useTrueNow } from "../use-client";

type Props = StackProps<"TaskDetail">;

export function TaskDetail({ navigation, route }: Props): ReactElement {
  const task = useTask(route.params.taskId);
  const isAwaited = useStore(useDriver().tasks.store, (state) => !task && state.isRefreshing);
  if (task) return <TaskPage key={task.id} task={task} navigation={navigation} />;
  return (
    <PageFrame title={text.tasks.title} onBack={navigation.goBack}>
      {isAwaited ? <Loading /> : <EmptyHint icon={PackageX} {...text.tasks.gone} />}
    </PageFrame>
  );
}

function TaskPage({ task, navigation }: { task: TaskView } & Pick<Props, "navigation">): ReactElement {
  const now = useTrueNow();
  const seenVersion = useSeenMark(task);
  const newChanges = task.changes.filter(({ version }) => version > seenVersion);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  // A change that comes while the page is open counts as seen, so it must not lie above the visible part.
  const latestChange = task.changes.at(-1)?.version;
  useEffect(() => void page.current?.scrollTo({ y: 0 }), [latestChange]);

  const { nextStep } = task;
  const footer = nextStep ? (
    <NextStepFooter
      task={task}
      step={nextStep}
      onPress={() => navigation.navigate("StatusConfirm", { taskId: task.id, stepKey: stepKey(nextStep) })}
    />
  ) : (
    <PillButton
      look="outlined"
      label={text.tasks.backToTasks}
      onPress={() => navigation.popTo("Tabs", { screen: "Tasks" })}
    />
  );

  return (
    <PageFrame
      title={task.number}
      subtitle={text.tasks.cargo(task.cargoDescription, task.plannedMassKg)}
      onBack={navigation.goBack}
      footer={footer}
      scrollRef={page}
      testID="task-detail"
    >
      <NewChanges changes={newChanges} now={now} />
      <TaskNotice task={task} hasNewChanges={newChanges.length > 0} />
      <RefusedReports taskId={task.id} />
      <UnsentForms task={task} />
      <QueueBanner />
      {task.stage === "active" && <LocationBanner />}
      <RouteCard task={task} />
      <Panel>
        <View>
          {stopsOf(task).map((stop) => (
            <StopLine
              key={stop.id}
              task={task}
              stop={stop}
              now={now}
              leadsOn={stop.number < task.points.length}
            />
          ))}
        </View>
      </Panel>
      <CargoPanel task={task} now={now} />
      <TaskHistory task={task} now={now} />
      <EarlierChanges changes={task.changes.filter(({ version }) => version <= seenVersion)} now={now} />
    </PageFrame>
  );
}
