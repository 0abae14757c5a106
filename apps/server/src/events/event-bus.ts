// How one part of the server tells the others, on every node, that something was committed.
import type { Approval, ChannelScope } from "@haulpost/core";

/** How far a channel has got. */
export interface ChannelCounters {
  id: string;
  scope: ChannelScope | null;
  lastSeq: number;
  lastRemovalSeq: number;
  lastAlertSeq: number;
}

/** `reassigned` goes to the driver who lost the task; the one who gained it gets `assigned`. */
export type TaskNews = "assigned" | "updated" | "corrected" | "odometer" | "cancelled" | "reassigned";

/**
 * PostgreSQL carries under 8,000 bytes an event, so a payload names a record and does not hold it.
 * Events from different nodes can overtake each other.
 */
export interface EventPayloads {
  "task-changed": { driverId: string; taskId: string; taskNumber: string; kind: TaskNews };
  "approval-changed": { userId: string; approval: Approval };
  /** The dispatcher changed the driver's details, or their vehicle's. */
  "account-changed": { userId: string };
  /** A null `sessionId` means all of that user's sessions. */
  "session-ended": { userId: string; sessionId: string | null };
  "feed-appended": null;
  /** A message was posted or removed. */
  "channel-advanced": ChannelCounters;
  "channel-renamed": Pick<ChannelCounters, "id" | "scope">;
  "channel-read": { channelId: string; userId: string; peerId: string | null; seq: number };
  /** A driver joined, left, muted or blocked. */
  "channels-changed": { userId: string };
  /** Events may have been missed: whatever is held in memory must be read again. */
  resync: null;
}

export type EventName = keyof EventPayloads;

export interface BusEvent {
  name: EventName;
  payload: EventPayloads[EventName];
}

type Listener<Name extends EventName> = (payload: EventPayloads[Name]) => unknown;

/** Subscribe here; publish with `tx.publish`. */
export class EventBus {
  /** False while other nodes cannot be heard, when nothing held in memory can be trusted. */
  isLive = true;
  private readonly listeners = new Map<EventName, Set<Listener<EventName>>>();

  constructor(private readonly onListenerError: (error: unknown) => void) {}

  /** The listener may be async, and its failure is only logged. Returns the function that unsubscribes. */
  on<Name extends EventName>(name: Name, listener: Listener<Name>): () => void {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener as Listener<EventName>));
    return () => void listeners.delete(listener as Listener<EventName>);
  }

  deliver({ name, payload }: BusEvent): void {
    for (const listener of this.listeners.get(name) ?? []) {
      new Promise((resolve) => resolve(listener(payload))).catch(this.onListenerError);
    }
  }

  interrupt(): void {
    this.isLive = false;
  }

  resume(): void {
    this.isLive = true;
    this.deliver({ name: "resync", payload: null });
  }
}
