// What a driver asks of the server directly. Each resolves once the phone shows the result.
import { type MembershipChange, channelSchema, driverNameSchema } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import type { ChatStore } from "./model";
import type { Sync } from "./sync";
import type { Chat } from "./types";

export type ChatRequests = Pick<
  Chat,
  "remove" | "setJoined" | "setMuted" | "setBlocked" | "searchDrivers" | "openThread"
>;

export function createRequests({ http, userId }: DriverContext, model: ChatStore, sync: Sync): ChatRequests {
  async function change(method: "put" | "delete", url: string, data?: MembershipChange): Promise<void> {
    await http.request({ method, url, data }, z.object({}));
    await sync.refresh();
  }

  async function findOrMakeThread(peerId: string): Promise<string> {
    const known = Object.values(model.getState().channels ?? {}).find((channel) => channel.peerId === peerId);
    if (known) return known.id;
    const { id } = await http.post("/channels/direct", { userId: peerId }, channelSchema);
    await sync.fetchList();
    return id;
  }

  return {
    remove: (messageId) => change("delete", `/messages/${messageId}`),
    setJoined: (channelId, joined) => change("put", `/channels/${channelId}/membership`, { joined }),
    setMuted: (channelId, muted) => change("put", `/channels/${channelId}/membership`, { muted }),
    setBlocked: (peerId, isBlocked) => change(isBlocked ? "put" : "delete", `/blocks/${peerId}`),

    async searchDrivers(query) {
      const drivers = await http.get("/drivers", z.array(driverNameSchema), { q: query });
      return drivers.filter(({ id }) => id !== userId);
    },

    async openThread(peerId) {
      const channelId = await findOrMakeThread(peerId);
      model.setState(({ opened }) => ({
        opened: { [channelId]: { loading: "idle", firstUnread: null }, ...opened },
      }));
      return channelId;
    },
  };
}
