import type { TaskView } from "@haulpost/client";
import { formatDayAndTime, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { gap } from "../../theme";
import { Panel } from "../../ui";
import { Fact } from "./Fact";

/** What is carried, on which truck, and between which times. */
export function CargoPanel({ task, now }: { task: TaskView; now: number }): ReactElement {
  const { cargo, facts, deadline } = text.tasks;
  return (
    <Panel testID="cargo">
      <Fact name={facts.cargo} value={cargo(task.cargoDescription, task.plannedMassKg)} />
      {task.vehiclePlate !== null && <Fact name={facts.truck} value={task.vehiclePlate} />}
      <View style={styles.times}>
        <Fact name={facts.start} value={formatDayAndTime(task.windowStart, now)} />
        <Fact name={deadline} value={formatDayAndTime(task.windowEnd, now)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: "row", flexWrap: "wrap", gap: gap.md } });
