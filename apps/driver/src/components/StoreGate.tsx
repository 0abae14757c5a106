import { text } from "@haulpost/core";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { EmptyHint, Loading } from "../ui";

/** Shows its children once the phone's store is open, and otherwise says why it is not. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const phase = useStore(client.session.store, (session) => session.phase);
  switch (phase) {
    case "opening":
      return <Loading />;
    case "store_too_new":
      return (
        <EmptyHint
          icon={Download}
          title={text.common.store.tooNew}
          hint={text.sync.storeTooNew}
          testID="store-too-new"
        />
      );
    case "store_unreadable":
      return (
        <EmptyHint
          icon={DatabaseZap}
          title={text.common.store.unreadable}
          hint={text.sync.storeUnreadable}
          action={{ label: text.common.retry, onPress: () => void client.session.open() }}
          testID="store-unreadable"
        />
      );
    case "signed_in":
    case "signed_out":
      return children;
  }
}
