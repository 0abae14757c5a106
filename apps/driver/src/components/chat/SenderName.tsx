// Who wrote something. The dispatcher has an icon, which no name can hold, and namesakes have their numbers.
import { DISPATCHER_ID, driverNumber, namesakeKey } from "@haulpost/core";
import Headset from "lucide-react-native/icons/headset";
import { type ReactElement, createContext, use, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { corner, gap, themedStyles } from "../../theme";
import { AppText, Glyph } from "../../ui";
import { useChat, useDriver } from "../../use-client";

export interface Person {
  id: string;
  name: string;
}

function namesakesAmong(names: readonly [id: string, name: string][]): Set<string> {
  const idsByKey = new Map<string, string[]>();
  for (const [id, name] of names) {
    const key = namesakeKey(name);
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  }
  return new Set([...idsByKey.values()].filter((ids) => ids.length > 1).flat());
}

/** The ids of those who share a name: among these people, the driver, and all they have a thread with or blocked. */
export function useNamesakes(people: readonly Person[] = []): ReadonlySet<string> {
  const user = useStore(useDriver().user);
  const channels = useChat((chat) => chat.channels);
  const blocked = useChat((chat) => chat.blocked);
  const names = new Map(people.map(({ id, name }) => [id, name]));
  for (const { id, fullName } of [user, ...blocked]) names.set(id, fullName);
  for (const { peerId, title } of channels) if (peerId !== null) names.set(peerId, title);
  const asText = JSON.stringify([...names].sort());
  return useMemo(() => namesakesAmong(JSON.parse(asText) as [string, string][]), [asText]);
}

/** For a line that wraps. */
export const distinctName = ({ id, name }: Person, namesakes: ReadonlySet<string>): string =>
  namesakes.has(id) ? `${name} ${driverNumber(id)}` : name;

/** Those of the open conversation. */
export const Namesakes = createContext<ReadonlySet<string>>(new Set());

export function SenderName({
  sender,
  ink = "quiet",
}: {
  sender: Person;
  ink?: "quiet" | "text" | "onBrand";
}): ReactElement {
  const styles = useStyles();
  const namesakes = use(Namesakes);
  const isDispatcher = sender.id === DISPATCHER_ID;
  return (
    <View
      style={[styles.line, isDispatcher && styles.dispatcher]}
      testID={isDispatcher ? "dispatcher-mark" : undefined}
    >
      {isDispatcher && <Glyph icon={Headset} ink="info" scale="smallIcon" />}
      <AppText variant="small" ink={isDispatcher ? "info" : ink} numberOfLines={1} style={styles.name}>
        {sender.name}
      </AppText>
      {namesakes.has(sender.id) && (
        <AppText variant="small" ink={ink}>
          {driverNumber(sender.id)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: gap.xs,
  },
  name: { flexShrink: 1 },
  dispatcher: {
    paddingHorizontal: gap.sm,
    paddingVertical: gap.hair,
    borderRadius: corner.pill,
    backgroundColor: palette.tone.info.fill,
  },
}));
