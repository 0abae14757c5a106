import type { TaskView } from "@haulpost/client";
import { formatDayAndTime, text } from "@haulpost/core";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { View } from "react-native";
import { gap, size, themedStyles } from "../../theme";
import { AppText, Glyph, Panel } from "../../ui";
import { SplitLine } from "../SplitLine";
import { SyncMark } from "../SyncMark";
import { Fact } from "./Fact";
import { stopsOf } from "./stops";
import { TaskTag } from "./TaskTag";

interface Props {
  task: TaskView;
  now: number;
  onPress: () => void;
}

/** A task in the list. One that has ended is shorter and quieter, unless something of it is unsent. */
export function TaskCard({ task, now, onPress }: Props): ReactElement {
  const styles = useStyles();
  const hasEnded = task.stage === "ended";
  const isSent = task.syncState === "sent";
  return (
    <Panel onPress={onPress} testID={`task-card-${task.number}`}>
      <SplitLine>
        <AppText variant="heading" ink={hasEnded ? "quiet" : "text"} style={styles.number}>
          {task.number}
        </AppText>
        <TaskTag task={task} />
      </SplitLine>
      <View style={styles.place}>
        <Glyph icon={MapPin} ink={hasEnded ? "quiet" : "brandText"} />
        <View style={styles.words}>
          <AppText ink={hasEnded ? "quiet" : "text"} numberOfLines={2}>
            {stopsOf(task)[0]?.address}
          </AppText>
          {!hasEnded && (
            <AppText variant="detail" ink="quiet" numberOfLines={2}>
              {text.tasks.cargo(task.cargoDescription, task.plannedMassKg)}
            </AppText>
          )}
        </View>
      </View>
      {!(hasEnded && isSent) && (
        <View style={styles.bottom}>
          <Fact name={text.tasks.deadline} value={formatDayAndTime(task.windowEnd, now)} />
          {task.history.length > 0 && <SyncMark state={task.syncState} />}
          <Glyph icon={ChevronRight} ink="quiet" />
        </View>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  number: { flexShrink: 1 },
  place: { flexDirection: "row", gap: gap.sm },
  words: { flex: 1 },
  bottom: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: gap.sm,
    paddingTop: gap.md,
    borderTopWidth: size.line,
    borderTopColor: palette.line,
  },
}));
