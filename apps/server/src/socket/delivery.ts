// Fans committed messages and removals out to this node's sockets.
import { setTimeout as pause } from "node:timers/promises";
import type { Message, ServerFrame } from "@haulpost/core";
import { isOpenTo } from "../chat/access";
import { readUsedCounters } from "../chat/counters";
import { readMessages, readRemovals, withQuotes } from "../chat/history";
import { prepared } from "../db/prepared";
import type { Db } from "../db/store";
import type { ChannelCounters } from "../events/event-bus";
import type { Connection } from "./connection";
import type { Connections } from "./connections";

const RETRY_MS = 1000;

const selectMembers = prepared((db, channelId: string) =>
  db.selectFrom("memberships").select("userId").where("channelId", "=", channelId).where("joined", "=", 1),
);

interface Progress {
  delivered: { seq: number; removalSeq: number };
  wanted: ChannelCounters;
  isRunning: boolean;
}

/**
 * An event says only how far a channel has got, and the frames are read back from the store. So every node
 * sends the same messages in the same order, even when events overtake each other or are lost. Only what this
 * node has just stored itself needs no reading back.
 */
export class Delivery {
  private readonly channels = new Map<string, Progress>();
  private isStopped = false;

  constructor(
    private readonly db: Db,
    private readonly connections: Connections,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** What was stored before now is history, which phones fetch themselves. */
  async start(): Promise<void> {
    for (const channel of await readUsedCounters(this.db)) {
      const delivered = { seq: channel.lastSeq, removalSeq: channel.lastRemovalSeq };
      this.channels.set(channel.id, { delivered, wanted: channel, isRunning: false });
    }
  }

  stop(): void {
    this.isStopped = true;
  }

  advance(channel: ChannelCounters, justStored: Message[] = []): void {
    const progress = this.channels.get(channel.id) ?? {
      delivered: { seq: 0, removalSeq: 0 },
      wanted: channel,
      isRunning: false,
    };
    this.channels.set(channel.id, progress);
    const { wanted } = progress;
    if (channel.lastSeq > wanted.lastSeq || channel.lastRemovalSeq > wanted.lastRemovalSeq)
      progress.wanted = channel;
    if (!progress.isRunning) void this.run(progress, justStored);
  }

  /** For when events may have been missed. */
  async recover(): Promise<void> {
    for (const channel of await readUsedCounters(this.db)) this.advance(channel);
  }

  private async run(progress: Progress, justStored: Message[]): Promise<void> {
    progress.isRunning = true;
    while (!this.isStopped && isBehind(progress)) {
      try {
        await this.deliverPage(progress, justStored);
      } catch (error) {
        this.onError(error);
        await pause(RETRY_MS, null, { ref: false });
      }
    }
    progress.isRunning = false;
  }

  /** Messages go first, so that nobody hears of a removal before its message. */
  private async deliverPage({ delivered, wanted }: Progress, justStored: Message[]): Promise<void> {
    const { id, lastSeq, lastRemovalSeq } = wanted;
    const audience = await this.audienceOf(wanted);
    let frames: ServerFrame[];
    if (delivered.seq < lastSeq) {
      const page =
        justStored[0]?.seq === delivered.seq + 1
          ? await withQuotes(this.db, justStored)
          : await readMessages(this.db, id, { after: delivered.seq, limit: lastSeq - delivered.seq });
      frames = page.map((message) => ({ type: "message.new", ...message }));
      delivered.seq = page.at(-1)?.seq ?? lastSeq;
    } else {
      const page = await readRemovals(
        this.db,
        id,
        delivered.removalSeq,
        lastRemovalSeq - delivered.removalSeq,
      );
      frames = page.map((removal) => ({ type: "message.removed", ...removal }));
      delivered.removalSeq = page.at(-1)?.removalSeq ?? lastRemovalSeq;
    }
    const listeners = audience.filter(({ session }) => isOpenTo(session.approval, wanted.scope));
    this.connections.broadcast(listeners, frames);
  }

  async audienceOf({ id, scope }: Pick<ChannelCounters, "id" | "scope">): Promise<Connection[]> {
    // Every approved driver is in General, which spares reading the whole fleet for each message.
    if (scope === "general") return this.connections.all();
    const members = await selectMembers(this.db, id);
    return members.flatMap(({ userId }) => this.connections.of(userId));
  }
}

const isBehind = ({ delivered, wanted }: Progress): boolean =>
  delivered.seq < wanted.lastSeq || delivered.removalSeq < wanted.lastRemovalSeq;
