import { text } from "@haulpost/core";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import Download from "lucide-react-native/icons/download";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { client } from "../client";
import { startProblem } from "../platform/start-problem";
import { EmptyHint, Loading } from "../ui";

/** Shows its children once the app can run here and its store is open, and otherwise says why not. */
export function StartupCheck({ children }: { children: ReactNode }): ReactNode {
  const phase = useStore(client.session.store, (session) => session.phase);
  const problem = useStore(startProblem);
  if (problem)
    return <EmptyHint icon={TriangleAlert} {...text.device.startProblems[problem]} testID="start-obstacle" />;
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
