import { FRESH_FIX_MS, text } from "@haulpost/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { client } from "../../client";
import { useDriver } from "../../use-client";
import { type Tone, gap } from "../../theme";
import { AppText, Panel, StateTag, useNow } from "../../ui";

const TONES: Record<keyof typeof text.account.sharing, Tone> = {
  no_task: "neutral",
  no_access: "danger",
  not_started: "danger",
  searching: "warning",
  unconfirmed: "warning",
  offline: "warning",
  on: "success",
};

/** Whether the dispatcher can see the position right now, which only the server's acknowledgement shows. */
export function SharingPanel(): ReactElement {
  const driver = useDriver();
  const sharing = useStore(driver.tracker.store, (tracker) => tracker.sharing);
  const isOnline = useStore(client.connection.store, (connection) => connection.isOnline);
  const ackedAt = useStore(driver.checkIn.store, (checkIn) => checkIn.positionAckedAt);
  const now = useNow() + driver.time.differenceMs();
  const isSeen = ackedAt !== null && now - ackedAt <= FRESH_FIX_MS;
  const delivery = isSeen ? "on" : "unconfirmed";
  const shown = sharing !== "on" ? sharing : isOnline ? delivery : "offline";
  const { state, hint } = text.account.sharing[shown];
  return (
    <Panel testID="sharing-panel">
      <View style={styles.top}>
        <AppText variant="strong">{text.account.profile.sharing}</AppText>
        <StateTag label={state} tone={TONES[shown]} testID="sharing-state" />
      </View>
      <AppText variant="detail" ink="quiet">
        {hint}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: gap.sm,
  },
});
