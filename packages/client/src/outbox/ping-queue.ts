// Pings wait in chunks of one task each, and adding one rewrites only the last chunk.
import { type Fix, LIMITS } from "@haulpost/core";
import type { DriverContext } from "../driver-data";
import { succeeds } from "../errors";
import { createTurns } from "../turns";
import { chunkName, seqOf, taskIdOf } from "./names";
import { type PackedPing, pack, packedPingsSchema } from "./packed-ping";
import type { UnreadableItem } from "./types";

const CHUNK_SIZE = 200;

export interface Chunk {
  readonly name: string;
  readonly seq: number;
  readonly taskId: string;
  /** Null until read. */
  pings: PackedPing[] | null;
}

/** The pings of one request, and the chunks they stay in until it is answered. */
export interface PingBatch {
  chunks: Chunk[];
  pings: PackedPing[];
}

export interface PingQueue {
  /** In creation order. */
  chunks(): readonly Chunk[];
  count(): number;
  setAsideItems(): UnreadableItem[];
  /** Pings that the store refuses stay in memory, to be stored or sent with later ones. */
  add(taskId: string, fixes: readonly Fix[]): Promise<void>;
  /** As many of these chunks, from the first on, as one request takes. */
  gather(neighbours: readonly Chunk[]): Promise<PingBatch>;
  /** Pings added to the batch's chunks meanwhile stay. */
  remove(batch: PingBatch): Promise<void>;
  setAside(chunks: readonly Chunk[], refusal: string | null): void;
  /** Reads every chunk not yet read, those set aside included. */
  reread(): Promise<void>;
  removeSetAside(name: string): Promise<void>;
}

interface Counter {
  nextSeq(): number;
  lastReportSeq(): number;
}

const bySeq = (a: Chunk, b: Chunk): number => a.seq - b.seq;
const sizeOf = (chunk: Chunk): number => chunk.pings?.length ?? 0;

/** Reads no chunk yet, so that a long backlog does not delay opening. */
export function openPingQueue(
  { account: { records }, events }: DriverContext,
  names: string[],
  counter: Counter,
): PingQueue {
  const inTurn = createTurns();
  const unsaved = new Set<Chunk>();
  const aside = new Map<Chunk, string | null>();
  let chunks = names
    .map((name): Chunk => ({ name, seq: seqOf(name), taskId: taskIdOf(name), pings: null }))
    .sort(bySeq);
  let count = 0;

  function fill(chunk: Chunk, pings: PackedPing[]): void {
    count += pings.length - sizeOf(chunk);
    chunk.pings = pings;
  }

  function change(chunk: Chunk, pings: PackedPing[]): void {
    fill(chunk, pings);
    unsaved.add(chunk);
    if (pings.length === 0) chunks = chunks.filter((other) => other !== chunk);
  }

  async function saveChanges(): Promise<void> {
    for (const chunk of unsaved) {
      const saving =
        sizeOf(chunk) === 0 ? records.remove(chunk.name) : records.write(chunk.name, chunk.pings);
      if (await succeeds(saving)) unsaved.delete(chunk);
    }
    events.emit("pings");
  }

  function setAside(moved: readonly Chunk[], refusal: string | null): void {
    for (const chunk of moved) aside.set(chunk, refusal);
    chunks = chunks.filter((chunk) => !aside.has(chunk));
    events.emit("pings");
  }

  async function read(chunk: Chunk): Promise<PackedPing[] | null> {
    if (chunk.pings) return chunk.pings;
    const pings = await records.read(chunk.name, packedPingsSchema).catch(() => null);
    if (pings) fill(chunk, pings);
    else setAside([chunk], null);
    return pings;
  }

  /** A chunk ends at the next report, which keeps the queue in creation order. */
  async function chunkWithRoom(taskId: string): Promise<Chunk> {
    const last = chunks.findLast((chunk) => chunk.taskId === taskId);
    if (last && last.seq > counter.lastReportSeq() && (await read(last)) && sizeOf(last) < CHUNK_SIZE)
      return last;
    const seq = counter.nextSeq();
    const chunk = { name: chunkName(seq, taskId), seq, taskId, pings: [] };
    chunks.push(chunk);
    return chunk;
  }

  /** Halves the oldest of the fullest chunks, so the track gets coarser but keeps its whole length. */
  function thin(): void {
    const all = [...aside.keys(), ...chunks];
    const fullest = all.reduce((best, chunk) => (sizeOf(chunk) > sizeOf(best) ? chunk : best));
    change(fullest, fullest.pings?.filter((_, index) => index % 2 === 1) ?? []);
  }

  return {
    chunks: () => chunks,
    count: () => count,
    setAside,
    setAsideItems: () => [...aside].map(([{ name }, refusal]) => ({ id: name, kind: "pings", refusal })),

    add: (taskId, fixes) =>
      inTurn(async () => {
        for (let added = 0; added < fixes.length;) {
          const chunk = await chunkWithRoom(taskId);
          const fitting = fixes.slice(added, added + CHUNK_SIZE - sizeOf(chunk));
          change(chunk, [...(chunk.pings ?? []), ...fitting.map(pack)]);
          added += fitting.length;
        }
        while (count > LIMITS.pingsOnPhone) thin();
        await saveChanges();
      }),

    gather: (neighbours) =>
      inTurn(async () => {
        const batch: PingBatch = { chunks: [], pings: [] };
        for (const chunk of neighbours) {
          const pings = await read(chunk);
          if (!pings) continue;
          if (batch.pings.length > 0 && batch.pings.length + pings.length > LIMITS.pingsPerRequest) break;
          batch.chunks.push(chunk);
          batch.pings.push(...pings);
        }
        return batch;
      }),

    remove: (batch) =>
      inTurn(async () => {
        const answered = new Set(batch.pings);
        for (const chunk of batch.chunks)
          change(chunk, chunk.pings?.filter((ping) => !answered.has(ping)) ?? []);
        await saveChanges();
      }),

    async reread() {
      chunks = [...chunks, ...aside.keys()].sort(bySeq);
      aside.clear();
      for (const chunk of chunks.filter(({ pings }) => pings === null)) await inTurn(() => read(chunk));
      events.emit("pings");
    },

    removeSetAside: (name) =>
      inTurn(async () => {
        const chunk = [...aside.keys()].find((other) => other.name === name);
        if (!chunk) return;
        await records.remove(name);
        aside.delete(chunk);
        change(chunk, []);
        await saveChanges();
      }),
  };
}
