// The driver's incidents, latest first, each with whether the dispatcher has it.
import { text } from "@haulpost/core";
import { useFocusEffect } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useCallback } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { client } from "../client";
import { useDriver } from "../use-client";
import { IncidentCard } from "../components/incidents/IncidentCard";
import type { StackProps } from "../navigation/routes";
import { gap } from "../theme";
import { Banner, EmptyHint, Loading, PageFrame, useNow } from "../ui";

const words = text.incidents.history;

export function IncidentHistory({ navigation }: StackProps<"IncidentHistory">): ReactElement {
  const driver = useDriver();
  const { incidents, hasLoaded, isRefreshing, refreshProblem } = useStore(driver.incidents.store);
  const isOnline = useStore(client.connection.store, (connection) => connection.isOnline);
  const now = useNow(60_000);
  useFocusEffect(useCallback(() => void driver.incidents.refresh(), [driver]));

  const retry = { label: text.common.retry, onPress: driver.incidents.refresh };
  const trouble = isOnline
    ? { icon: CircleAlert, title: words.failed }
    : { icon: CloudOff, title: text.common.offline };

  function nothingToList(): ReactElement {
    if (hasLoaded)
      return (
        <EmptyHint icon={TriangleAlert} title={words.empty} hint={words.emptyHint} testID="no-incidents" />
      );
    if (isRefreshing || refreshProblem === null) return <Loading />;
    return <EmptyHint {...trouble} hint={refreshProblem} action={retry} testID="history-problem" />;
  }

  const isPartial = !hasLoaded && refreshProblem !== null && incidents.length > 0;
  return (
    <PageFrame title={words.title} onBack={navigation.goBack} scroll={false} testID="incident-history-screen">
      <FlatList
        data={incidents}
        tabIndex={0}
        renderItem={({ item }) => <IncidentCard incident={item} now={now} />}
        ListFooterComponent={
          isPartial ? (
            <Banner tone="neutral" icon={trouble.icon} message={words.partial} action={retry} />
          ) : undefined
        }
        ListEmptyComponent={nothingToList()}
        contentContainerStyle={styles.list}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: gap.md,
    paddingHorizontal: gap.gutter,
    paddingTop: gap.xs,
    paddingBottom: gap.xl,
  },
});
