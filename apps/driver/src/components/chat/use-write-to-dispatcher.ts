import { useNavigation } from "@react-navigation/native";
import { useDriver } from "../../use-client";
import type { StackNavigation } from "../../navigation/routes";

/** Stands in a route for the dispatcher thread, whose id a phone learns only with its first channel list. */
export const DISPATCHER_THREAD = "dispatcher";

/** Opens the dispatcher thread, with `draft` in the composer for the driver to finish and send. */
export function useWriteToDispatcher(): (draft?: string) => void {
  const driver = useDriver();
  const navigation = useNavigation<StackNavigation>();
  return (draft) => {
    const channelId = driver.chat.store.getState().dispatcherThreadId ?? DISPATCHER_THREAD;
    navigation.navigate("Conversation", { channelId, draft });
  };
}
