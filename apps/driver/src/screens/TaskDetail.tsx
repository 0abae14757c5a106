// One task: its route, stops, cargo and history, over the one large button for the next status.
import { stepKey, text } from "@haulpost/core";
import PackageX from "lucide-react-native/icons/package-x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { LocationBanner } from "../components/LocationBanner";
import { QueueBanner } from "../components/QueueBanner";
import { UnsentForm } from "../components/report/UnsentForm";
import { CargoPanel } from "../components/tasks/CargoPanel";
import { NextStepFooter } from "../components/tasks/NextStepFooter";
import { RouteCard } from "../components/tasks/RouteCard";
import { StopLine } from "../components/tasks/StopLine";
import { stopsOf } from "../components/tasks/stops";
import { TaskHistory } from "../components/tasks/TaskHistory";
import { TaskNotice } from "../components/tasks/TaskNotice";
import type { StackProps } from "../navigation/routes";
import { EmptyHint, Loading, PageFrame, Panel, PillButton, useNow } from "../ui";
import { useDriver, useTask } from "../use-client";

export function TaskDetail({ navigation, route }: StackProps<"TaskDetail">): ReactElement {
  const driver = useDriver();
  const task = useTask(route.params.taskId);
  const isRefreshing = useStore(driver.tasks.store, (state) => state.isRefreshing);
  const now = useNow();

  if (!task) {
    return (
      <PageFrame title={text.tasks.title} onBack={navigation.goBack}>
        {isRefreshing ? <Loading /> : <EmptyHint icon={PackageX} {...text.tasks.gone} />}
      </PageFrame>
    );
  }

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
      testID="task-detail"
    >
      <TaskNotice task={task} />
      {task.withdrawn && task.steps.map((step) => <UnsentForm key={stepKey(step)} task={task} step={step} />)}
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
    </PageFrame>
  );
}
