// Where a driver who is not approved lands. The stack moves on by itself when the approval comes.
import { text } from "@haulpost/core";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { useDriver } from "../use-client";
import { ApprovalNotice } from "../components/account/ApprovalNotice";
import { SignOutButton } from "../components/account/SignOutButton";
import { useWriteToDispatcher } from "../components/chat/use-write-to-dispatcher";
import { KeptWork } from "../components/report/KeptWork";
import type { StackProps } from "../navigation/routes";
import { Banner, PageFrame, PillButton } from "../ui";

const words = text.account.approval;

export function AwaitingApproval({ navigation }: StackProps<"AwaitingApproval">): ReactElement {
  const driver = useDriver();
  const fullName = useStore(client.session.store, (session) => session.user?.fullName);
  const isOnline = useStore(client.connection.store, (connection) => connection.isOnline);
  const unread = useStore(driver.chat.store, (chat) => chat.totalUnread);
  const writeToDispatcher = useWriteToDispatcher();
  const openThread = (): void => writeToDispatcher();

  return (
    <PageFrame
      title={text.common.appName}
      subtitle={fullName}
      footer={<PillButton label={words.write} onPress={openThread} testID="write-to-dispatcher" />}
      testID="awaiting-approval-screen"
    >
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} title={`${text.common.offline}.`} message={words.offline} />
      )}
      {unread > 0 && (
        <Banner
          tone="info"
          icon={MessageSquare}
          message={words.unread(unread)}
          action={{ label: words.read, onPress: openThread }}
        />
      )}
      <ApprovalNotice />
      <KeptWork />
      <PillButton
        look="plain"
        compact
        label={words.openApp}
        onPress={() => navigation.navigate("Tabs")}
        testID="look-around"
      />
      <SignOutButton />
    </PageFrame>
  );
}
