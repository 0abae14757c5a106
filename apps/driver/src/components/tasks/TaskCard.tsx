import type { TaskView } from "@haulpost/client";
import { formatDayAndTime, stopFlag, text, windowFlag } from "@haulpost/core";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { View } from "react-native";
import { gap, size, themedStyles } from "../../theme";
import { AppText, Glyph, Panel, StateTag } from "../../ui";
import { SplitLine } from "../SplitLine";
import { SyncMark } from "../SyncMark";
import { Fact } from "./Fact";
import { stopsOf } from "./stops";
import { TaskTag, WindowTag } from "./TaskTag";

interface Props {
  task: TaskView;
  now: number;
  onPress: () => void;
}

/** What needs the driver's eye: an unseen change, the most pressing stop, and the deadline. */
function Alerts({ task, now }: Omit<Props, "onPress">): ReactElement | null {
  const styles = useStyles();
  const isOpen = task.stage === "active" || task.stage === "upcoming";
  const flagged = (isOpen ? stopsOf(task) : []).flatMap((stop) => {
    const flag = stopFlag(task.points, stop, task.reported, now);
    return flag ? [{ number: stop.number, flag }] : [];
  });
  const stop = flagged.find(({ flag }) => flag.state === "missed") ?? flagged[0];
  const deadline = isOpen && windowFlag({ arriveTo: task.windowEnd }, "ahead", now);
  const change = text.changes.tag(task.unseenChanges);
  const words = text.tasks.window;
  if (!change && !stop && !deadline) return null;
  return (
    <View style={styles.alerts}>
      {change !== null && <StateTag tone="warning" label={change} testID="task-changed" />}
      {stop && <WindowTag flag={stop.flag} naming={(flag) => words.ofStop(stop.number, flag)} />}
      {deadline && <WindowTag flag={deadline} naming={words.ofDeadline} />}
    </View>
  );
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
      <Alerts task={task} now={now} />
      {!(hasEnded && isSent) && (
        <View style={styles.bottom}>
          <Fact name={text.tasks.deadline} value={formatDayAndTime(task.windowEnd, now)} />
          {task.history.some(({ isOwn }) => isOwn) && !(isSent && task.isNextStepUndone) && (
            <SyncMark state={task.syncState} />
          )}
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
  alerts: { flexDirection: "row", flexWrap: "wrap", gap: gap.sm },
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
