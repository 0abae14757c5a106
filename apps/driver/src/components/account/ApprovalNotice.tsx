import { text } from "@haulpost/core";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldX from "lucide-react-native/icons/shield-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { client } from "../../client";
import { AppText, EmptyHint, Panel } from "../../ui";

const words = text.account.approval;

/** What a driver who is not approved sees in place of orders: the waiting message, or why they were rejected. */
export function ApprovalNotice(): ReactElement {
  const user = useStore(client.session.store, (session) => session.user);
  if (user?.approval !== "rejected") {
    return (
      <EmptyHint icon={Hourglass} title={words.pending} hint={words.pendingHint} testID="approval-pending" />
    );
  }
  return (
    <View style={styles.centre} testID="approval-rejected">
      <View>
        <EmptyHint icon={ShieldX} title={words.rejected} hint={words.rejectedHint} />
      </View>
      <Panel>
        <AppText variant="capitals" ink="quiet">
          {words.reason}
        </AppText>
        <AppText selectable testID="rejection-reason">
          {user.rejectionReason || words.noReason}
        </AppText>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: "center" } });
