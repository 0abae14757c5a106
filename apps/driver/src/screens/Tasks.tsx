// The driver's tasks, or why there are none: the first screen after signing in.
import { text } from "@haulpost/core";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { RefreshControl } from "react-native";
import { ApprovalNotice } from "../components/account/ApprovalNotice";
import { useWriteToDispatcher } from "../components/chat/use-write-to-dispatcher";
import { KeptWork } from "../components/report/KeptWork";
import { TaskList } from "../components/tasks/TaskList";
import { useAttempt } from "../components/use-attempt";
import { usePalette } from "../theme";
import { PageFrame, PillButton, RoundButton } from "../ui";
import { useDriver, useIsApproved } from "../use-client";

export function Tasks(): ReactElement {
  const driver = useDriver();
  const { brand } = usePalette();
  const isApproved = useIsApproved();
  const writeToDispatcher = useWriteToDispatcher();
  const { run, busy } = useAttempt();
  const refresh = (): void => run(driver.refresh);

  return (
    <PageFrame
      title={text.tasks.title}
      actions={
        <RoundButton
          icon={RefreshCw}
          label={text.tasks.refresh}
          disabled={busy}
          onPress={refresh}
          testID="refresh-tasks"
        />
      }
      refreshControl={
        <RefreshControl refreshing={busy} onRefresh={refresh} colors={[brand]} tintColor={brand} />
      }
      footer={
        !isApproved && (
          <PillButton label={text.report.writeToDispatcher} onPress={() => writeToDispatcher()} />
        )
      }
      testID="tasks"
    >
      {isApproved ? <TaskList onRetry={refresh} /> : <ApprovalNotice />}
      {!isApproved && <KeptWork />}
    </PageFrame>
  );
}
