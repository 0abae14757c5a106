// Keeps the list of channels equal to the server's, from its answers and the frames between them.
import { type Channel, channelSchema, driverNameSchema } from "@haulpost/core";
import { z } from "zod";
import type { DriverContext } from "../context";
import { type ChannelFrame, withFrame, withReadMark } from "./channel-changes";
import type { ChatStore } from "./model";

export interface ChannelList {
  /** Never call it twice at once. Gives the channels whose read mark the server has yet to learn. */
  fetch(): Promise<string[]>;
  /** False when the frame does not follow from what is known, and the list has to be fetched. */
  apply(frame: ChannelFrame): boolean;
  put(channel: Channel): void;
}

export function createChannelList(context: DriverContext, model: ChatStore): ChannelList {
  const reader = { userId: context.userId, countsAsUnread: model.countsAsUnread };
  /** The frames since the running fetch began. Its answer may be older or newer than each of them. */
  let overtaking: ChannelFrame[] | null = null;

  function put(channel: Channel): void {
    if (channel === model.channelOf(channel.id)) return;
    model.setState(({ channels }) => ({ channels: { ...channels, [channel.id]: channel } }));
  }

  const withOvertaking = (fetched: Channel, frames: readonly ChannelFrame[]): Channel =>
    frames
      .filter(({ channelId }) => fetched.joined && channelId === fetched.id)
      .reduce((channel, frame) => withFrame(channel, frame, reader) ?? channel, fetched);

  async function fetch(): Promise<string[]> {
    const before = model.getState().channels;
    const isApproved = context.user.getState().approval === "approved";
    const frames: ChannelFrame[] = (overtaking = []);
    const [fetched, blocked] = await Promise.all([
      context.http.get("/channels", z.array(channelSchema)),
      isApproved ? context.http.get("/blocks", z.array(driverNameSchema)) : [],
    ]).finally(() => (overtaking = null));
    if (JSON.stringify(blocked) !== JSON.stringify(model.getState().blocked)) model.setState({ blocked });

    // A channel that went backwards was restored from a backup, and what the phone holds of it is void.
    const continuing = fetched.filter(({ id, joined, lastSeq, lastRemovalSeq }) => {
      const known = before?.[id];
      return joined && lastSeq >= (known?.lastSeq ?? 0) && lastRemovalSeq >= (known?.lastRemovalSeq ?? 0);
    });
    const ownMarks = new Map(continuing.map(({ id }) => [id, model.channelOf(id)?.readSeq ?? 0]));
    const ownMarkOf = ({ id }: Channel): number => ownMarks.get(id) ?? 0;
    model.setState(({ timelines }) => ({
      channels: Object.fromEntries(
        fetched.map((channel) => [
          channel.id,
          withReadMark(withOvertaking(channel, frames), ownMarkOf(channel)),
        ]),
      ),
      timelines: Object.fromEntries(Object.entries(timelines).filter(([id]) => ownMarks.has(id))),
    }));
    return fetched.filter((channel) => ownMarkOf(channel) > channel.readSeq).map(({ id }) => id);
  }

  return {
    fetch,
    put,
    apply(frame) {
      overtaking?.push(frame);
      const known = model.channelOf(frame.channelId);
      const changed = known?.joined ? withFrame(known, frame, reader) : null;
      if (changed) put(changed);
      return changed !== null;
    },
  };
}
