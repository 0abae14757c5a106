// Pings wait in chunks of one task each, and adding one rewrites only the last chunk.
import { type Fix, LIMITS, type PackedPingBatch, knownSpeed, packPings } from "@haulpost/core";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { createSerial } from "../serial";
import { type StoredPing, storedPingsSchema } from "../storage/stored-queue";
import { type Outcome, chunkName, seqOf, taskIdOf } from "./records";

const CHUNK_SIZE = 200;

export interface Chunk {
  readonly name: string;
  readonly seq: number;
  readonly taskId: string;
  /** Null until read. */
  pings: StoredPing[] | null;
}

/** The pings of one request, and the chunks they stay in until it is answered. */
export interface PingBatch {
  kind: "pings";
  taskId: string;
  chunks: Chunk[];
  pings: StoredPing[];
}

interface PingsState {
  count: number;
  /** The chunks that cannot be read, or that the server refused for good. */
  setAside: { id: string; refusal: string | null }[];
}

export interface PingQueue {
  /** In creation order. */
  chunks(): readonly Chunk[];
  store: StoreApi<PingsState>;
  /** Pings that the store refuses stay in memory, to be stored or sent with later ones. */
  add(taskId: string, fixes: readonly Fix[]): Promise<void>;
  /** The first pings of these chunks, up to `most`. */
  gather(taskId: string, neighbours: readonly Chunk[], most: number): Promise<PingBatch>;
  /** Pings added to the batch's chunks meanwhile stay. */
  note(batch: PingBatch, outcome: Outcome): Promise<void>;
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

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

function pack({ at, lat, lng, accuracyM, speedKmh }: Fix): StoredPing {
  const speed = knownSpeed(speedKmh);
  return [
    Math.round(at),
    rounded(lat, 6),
    rounded(lng, 6),
    rounded(accuracyM, 1),
    speed && rounded(speed, 1),
  ];
}

export const toPacked = ({ taskId, pings }: PingBatch): PackedPingBatch => ({
  taskId,
  packed: packPings(
    pings.map(([at, lat, lng, accuracyM, speedKmh]) => ({ at, lat, lng, accuracyM, speedKmh })),
  ),
});

/** Reads no chunk yet, so that a long backlog does not delay opening. */
export function openPingQueue({ records, log }: DriverContext, names: string[], counter: Counter): PingQueue {
  const serially = createSerial();
  const unsaved = new Set<Chunk>();
  const aside = new Map<Chunk, string | null>();
  let chunks = names
    .map((name): Chunk => ({ name, seq: seqOf(name), taskId: taskIdOf(name), pings: null }))
    .sort(bySeq);
  let count = 0;
  const store = createStore<PingsState>(() => ({ count, setAside: [] }));
  const show = (): void =>
    store.setState({ count, setAside: [...aside].map(([{ name }, refusal]) => ({ id: name, refusal })) });

  function fill(chunk: Chunk, pings: StoredPing[]): void {
    count += pings.length - sizeOf(chunk);
    chunk.pings = pings;
  }

  function change(chunk: Chunk, pings: StoredPing[]): void {
    fill(chunk, pings);
    unsaved.add(chunk);
    if (pings.length === 0) chunks = chunks.filter((other) => other !== chunk);
  }

  async function saveChanges(): Promise<void> {
    for (const chunk of unsaved) {
      const saving =
        sizeOf(chunk) === 0 ? records.remove(chunk.name) : records.write(chunk.name, chunk.pings);
      if (await log.attempt("save positions", saving)) unsaved.delete(chunk);
    }
    show();
  }

  function setAside(moved: readonly Chunk[], refusal: string | null): void {
    for (const chunk of moved) aside.set(chunk, refusal);
    chunks = chunks.filter((chunk) => !aside.has(chunk));
    show();
  }

  async function read(chunk: Chunk): Promise<StoredPing[] | null> {
    if (chunk.pings) return chunk.pings;
    const pings = await log.orNull(`read ${chunk.name}`, records.read(chunk.name, storedPingsSchema));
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
    store,

    add: (taskId, fixes) =>
      serially(async () => {
        for (let added = 0; added < fixes.length;) {
          const chunk = await chunkWithRoom(taskId);
          const fitting = fixes.slice(added, added + CHUNK_SIZE - sizeOf(chunk));
          change(chunk, [...(chunk.pings ?? []), ...fitting.map(pack)]);
          added += fitting.length;
        }
        while (count > LIMITS.pingsOnPhone) thin();
        await saveChanges();
      }),

    gather: (taskId, neighbours, most) =>
      serially(async () => {
        const batch: PingBatch = { kind: "pings", taskId, chunks: [], pings: [] };
        for (const chunk of neighbours) {
          const pings = await read(chunk);
          if (!pings) continue;
          batch.chunks.push(chunk);
          batch.pings.push(...pings.slice(0, most - batch.pings.length));
          if (batch.pings.length >= most) break;
        }
        return batch;
      }),

    note: (batch, { failure }) =>
      serially(async () => {
        if (failure) return setAside(batch.chunks, failure.message);
        const answered = new Set(batch.pings);
        for (const chunk of batch.chunks)
          change(chunk, chunk.pings?.filter((ping) => !answered.has(ping)) ?? []);
        await saveChanges();
      }),

    async reread() {
      chunks = [...chunks, ...aside.keys()].sort(bySeq);
      aside.clear();
      for (const chunk of chunks.filter(({ pings }) => pings === null)) await serially(() => read(chunk));
      show();
    },

    removeSetAside: (name) =>
      serially(async () => {
        const chunk = [...aside.keys()].find((other) => other.name === name);
        if (!chunk) return;
        await records.remove(name);
        aside.delete(chunk);
        change(chunk, []);
        await saveChanges();
      }),
  };
}
