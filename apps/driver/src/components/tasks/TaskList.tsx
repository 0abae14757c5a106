import type { TaskView } from "@haulpost/client";
import { text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Truck from "lucide-react-native/icons/truck";
import { Fragment, type ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../../client";
import { useDriver, useTrueNow } from "../../use-client";
import type { StackNavigation } from "../../navigation/routes";
import { Banner, EmptyHint, Loading, SectionLabel } from "../../ui";
import { LocationBanner } from "../LocationBanner";
import { NotificationsBanner } from "../NotificationsBanner";
import { QueueBanner } from "../QueueBanner";
import { TaskCard } from "./TaskCard";

function Cards({ tasks }: { tasks: TaskView[] }): ReactElement[] {
  const navigation = useNavigation<StackNavigation>();
  const now = useTrueNow();
  return tasks.map((task, index) => (
    <Fragment key={task.id}>
      {task.stage !== tasks[index - 1]?.stage && <SectionLabel>{text.tasks.stages[task.stage]}</SectionLabel>}
      <TaskCard
        task={task}
        now={now}
        onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      />
    </Fragment>
  ));
}

/** An approved driver's tasks. Loading, offline, failed and empty each look different. */
export function TaskList({ onRetry }: { onRetry: () => void }): ReactElement {
  const driver = useDriver();
  const { tasks, hasLoaded, refreshProblem } = useStore(driver.tasks.store);
  const isOnline = useStore(client.connection.store, (state) => state.isOnline);
  const words = text.tasks;
  const retry = { label: text.common.retry, onPress: onRetry };

  if (!hasLoaded && tasks.length === 0) {
    if (!isOnline)
      return <EmptyHint icon={CloudOff} title={text.common.offline} hint={words.offline} action={retry} />;
    if (refreshProblem !== null)
      return <EmptyHint icon={CircleAlert} title={words.failed} hint={refreshProblem} action={retry} />;
    return <Loading label={words.loading} />;
  }

  return (
    <>
      <QueueBanner />
      {isOnline && refreshProblem !== null && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={words.stale}
          message={refreshProblem}
          action={retry}
        />
      )}
      <LocationBanner />
      <NotificationsBanner />
      {tasks.length === 0 ? <EmptyHint icon={Truck} {...words.empty} /> : <Cards tasks={tasks} />}
    </>
  );
}
