import { useNavigation } from "@react-navigation/native";
import { client } from "../../client";
import type { StackNavigation } from "../../navigation/routes";

/** Stands in a route for the dispatcher thread, whose id a phone learns only with its first channel list. */
export const DISPATCHER_THREAD = "dispatcher";

/** Opens the dispatcher thread, with `draft` in the composer for the driver to finish and send. */
export function useWriteToDispatcher(): (draft?: string) => void {
  const navigation = useNavigation<StackNavigation>();
  return (draft) => {
    const channelId = client.chat.store.getState().dispatcherThreadId ?? DISPATCHER_THREAD;
    navigation.navigate("Conversation", { channelId, draft });
  };
}
