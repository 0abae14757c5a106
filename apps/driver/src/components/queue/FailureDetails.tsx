import type { OutboxItem } from "@haulpost/client";
import { stepKey, text } from "@haulpost/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useDriver } from "../../use-client";
import type { StackNavigation } from "../../navigation/routes";
import { ErrorNote, PillButton, blockSecondTap } from "../../ui";
import { useAttempt } from "../use-attempt";

/** Why a report failed, and the button that puts it right if there is one. */
export function FailureDetails({ item }: { item: OutboxItem }): ReactElement | null {
  const driver = useDriver();
  const navigation = useNavigation<StackNavigation>();
  const { run, problem } = useAttempt();
  if (!item.failure) return null;

  function applyRemedy(): void {
    const correctsId = item.id;
    blockSecondTap();
    if (item.remedy === "send_without_task") run(() => driver.outbox.sendWithoutTask(item.id));
    else if (item.remedy === "send_again") run(() => driver.outbox.sendAgain([item.id]));
    else if (item.kind === "incident") navigation.navigate("IncidentReport", { correctsId });
    else
      navigation.navigate("StatusConfirm", {
        taskId: item.report.taskId,
        stepKey: stepKey(item.report),
        correctsId,
      });
  }

  return (
    <>
      <ErrorNote message={item.failure.message} testID="failure-reason" />
      {item.remedy && (
        <PillButton compact label={text.queue.remedies[item.remedy]} onPress={applyRemedy} testID="remedy" />
      )}
      {problem !== null && <ErrorNote message={problem} />}
    </>
  );
}
