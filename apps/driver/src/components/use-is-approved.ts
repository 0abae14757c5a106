import { useStore } from "zustand";
import { client } from "../client";

export function useIsApproved(): boolean {
  return useStore(client.session.store, (session) => session.user?.approval === "approved");
}
