// Hears the other nodes' events on a connection of its own, and replaces that connection when it is lost.
import pg from "pg";
import type { BusEvent, EventBus } from "../events/event-bus";

export const EVENT_CHANNEL = "haulpost";

export interface EventEnvelope {
  node: string;
  event: BusEvent;
}

const CHECK_INTERVAL_MS = 500;

/** Resolves once it is listening, with the function that stops it. */
export async function listenForEvents(
  settings: pg.ClientConfig,
  node: string,
  eventBus: EventBus,
): Promise<() => Promise<void>> {
  let listener: pg.Client | null = null;
  let checking: Promise<void> | null = null;

  async function drop(client: pg.Client): Promise<void> {
    if (client === listener) {
      listener = null;
      eventBus.interrupt();
    }
    await client.end();
  }

  async function connect(): Promise<void> {
    const client = new pg.Client(settings);
    client.on("error", () => void drop(client));
    client.on("notification", ({ payload = "" }) => {
      const envelope = JSON.parse(payload) as EventEnvelope;
      // This node delivered its own events when it committed them.
      if (envelope.node !== node) eventBus.deliver(envelope.event);
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      await drop(client);
      throw error;
    }
    listener = client;
    eventBus.resume();
  }

  /** A connection can die without a word, so it is asked. */
  async function check(): Promise<void> {
    const client = listener;
    if (client) await client.query("select 1").catch(() => drop(client));
    else await connect().catch(() => {});
    checking = null;
  }

  await connect();
  const timer = setInterval(() => void (checking ??= check()), CHECK_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await checking;
    await listener?.end();
  };
}
