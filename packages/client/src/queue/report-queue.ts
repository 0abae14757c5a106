import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { removePhotos } from "../photos/remove";
import { createSerial } from "../serial";
import { type StoredReport, storedReportSchema } from "../storage/stored-queue";
import { type Outcome, type ReportRecord, reportName, seqOf } from "./records";

export interface ReportQueue {
  /** In creation order. A record is never mutated, only replaced. */
  all(): readonly ReportRecord[];
  subscribe: StoreApi<readonly ReportRecord[]>["subscribe"];
  find(id: string): ReportRecord | undefined;
  unreadableNames(): string[];
  /** Adds a report, or replaces the one with its id. Nothing shows until it is stored. */
  save(report: StoredReport): Promise<void>;
  /** Notes how sending went. If that cannot be stored, a restart only repeats a request that is safe to repeat. */
  note(record: ReportRecord, outcome: Outcome): Promise<void>;
  /** Deletes the record, and then its photos. */
  remove(id: string): Promise<void>;
  /** Call before fetching the server's list. Call the result once that list is stored, with the ids in it. */
  expectList(kind: ReportRecord["kind"]): (listedIds: string[]) => Promise<void>;
  reread(): Promise<void>;
  removeUnreadable(name: string): Promise<void>;
}

export async function openReportQueue(
  context: DriverContext,
  names: string[],
  nextSeq: () => number,
): Promise<ReportQueue> {
  const { records, log } = context;
  const serially = createSerial();
  const unreadable = new Set<string>();
  const { getState: all, setState, subscribe } = createStore<readonly ReportRecord[]>(() => []);

  const find = (id: string): ReportRecord | undefined => all().find(({ report }) => report.id === id);
  const write = ({ seq, ...saved }: ReportRecord): Promise<void> => records.write(reportName(seq), saved);

  function show(changed: ReportRecord[]): void {
    const others = all().filter((record) => !changed.some(({ seq }) => seq === record.seq));
    setState(
      [...others, ...changed].sort((a, b) => a.seq - b.seq),
      true,
    );
  }

  async function read(name: string): Promise<ReportRecord[]> {
    const saved = await log.orNull(`read ${name}`, records.read(name, storedReportSchema));
    if (saved) unreadable.delete(name);
    else unreadable.add(name);
    return saved ? [{ ...saved, seq: seqOf(name) }] : [];
  }
  const load = async (toRead: string[]): Promise<void> => show((await Promise.all(toRead.map(read))).flat());

  const remove = (id: string): Promise<void> =>
    serially(async () => {
      const record = find(id);
      if (!record) return;
      await records.remove(reportName(record.seq));
      setState(
        all().filter((other) => other !== record),
        true,
      );
      await removePhotos(context, record.photos);
    });

  await load(names);

  return {
    all,
    subscribe,
    find,
    remove,
    unreadableNames: () => [...unreadable],

    save: (saved) =>
      serially(async () => {
        const replaced = find(saved.report.id);
        const record = { ...saved, seq: replaced?.seq ?? nextSeq() };
        await write(record);
        show([record]);
        await removePhotos(
          context,
          replaced?.photos.filter(({ id }) => !saved.report.photoIds?.includes(id)) ?? [],
        );
      }),

    note: ({ report }, outcome) =>
      serially(async () => {
        const before = find(report.id);
        if (!before) return;
        const record = { ...before, ...outcome };
        const isStored = await log.attempt("note how a report went", write(record));
        show([record]);
        if (isStored && record.syncState === "sent") await removePhotos(context, record.photos);
      }),

    expectList(kind) {
      // One acknowledged before the fetch began is in the list, unless the dispatcher has undone it.
      const sent = all().filter((record) => record.kind === kind && record.syncState === "sent");
      return async (listedIds) => {
        const settled = new Set([...listedIds, ...sent.map(({ report }) => report.id)]);
        for (const { report } of all())
          if (settled.has(report.id)) await log.attempt("remove a sent report", remove(report.id));
      };
    },

    reread: () => serially(async () => (unreadable.size > 0 ? load([...unreadable]) : undefined)),

    removeUnreadable: (name) =>
      serially(async () => {
        if (!unreadable.has(name)) return;
        await records.remove(name);
        unreadable.delete(name);
        show([]);
      }),
  };
}
