// What a driver asks of the server directly.
import { type MembershipChange, channelSchema, driverNameSchema } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import type { ChatStore } from "./model";
import type { Sync } from "./sync";
import type { ChatRequests } from "./types";

export function createRequests({ http, userId }: DriverContext, model: ChatStore, sync: Sync): ChatRequests {
  async function change(method: "put" | "delete", url: string, data?: MembershipChange): Promise<void> {
    await http.request({ method, url, data }, z.object({}));
    await sync.refresh();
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
      const known = Object.values(model.getState().channels).find((channel) => channel.peerId === peerId);
      const { id } = known ?? (await http.post("/channels/direct", { userId: peerId }, channelSchema));
      if (!known) await sync.fetchList();
      model.setState({ newThreadId: id });
      return id;
    },
  };
}
