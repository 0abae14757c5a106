import type { StatusReport } from "@haulpost/core";
import { createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import { removePhotos } from "../photos/remove";
import { createSerial } from "../serial";
import { type StoredReport, storedReportSchema } from "../storage/stored-queue";
import { type Outcome, type ReportRecord, reportName, seqOf } from "./records";

export interface ReportQueue {
  /** In creation order, less the kept ones. A record is never mutated, only replaced. */
  all(): readonly ReportRecord[];
  /** Those that the server has, and that stay only for a restore or an undo. */
  kept(): readonly ReportRecord[];
  subscribe(listener: () => void): () => void;
  /** Among the kept ones too. */
  find(id: string): ReportRecord | undefined;
  unreadableNames(): string[];
  /** Adds a report, or replaces the one with its id. Nothing shows until it is stored. */
  save(report: StoredReport): Promise<void>;
  /**
   * Notes how sending went, and what the report has turned out to say.
   * If that cannot be stored, a restart only repeats a request that is safe to repeat.
   */
  note(record: { report: { id: string } }, outcome: Outcome, fields?: Partial<StatusReport>): Promise<void>;
  /** Tries again to store the notes that could not be. Resolves with whether all are stored. */
  saveNotes(): Promise<boolean>;
  /** Deletes the record, and then its photos. */
  remove(id: string): Promise<void>;
  /** Deletes the kept ones, and resolves with whether there were any. */
  removeKept(): Promise<boolean>;
  reread(): Promise<void>;
  removeUnreadable(name: string): Promise<void>;
}

export async function openReportQueue(
  context: DriverContext,
  names: string[],
  nextSeq: () => number,
): Promise<ReportQueue> {
  const { records, log, time } = context;
  const serially = createSerial();
  const unreadable = new Set<string>();
  const unsaved = new WeakSet<ReportRecord>();
  const bySeq = new Map<number, ReportRecord>();
  const store = createStore<Record<"all" | "kept", readonly ReportRecord[]>>(() => ({ all: [], kept: [] }));

  const find = (id: string): ReportRecord | undefined =>
    [...bySeq.values()].find(({ report }) => report.id === id);
  const write = ({ seq, ...saved }: ReportRecord): Promise<void> => records.write(reportName(seq), saved);

  async function saveNote(record: ReportRecord): Promise<void> {
    if (await log.attempt("note how a report went", write(record))) unsaved.delete(record);
    else unsaved.add(record);
  }

  function show(changed: ReportRecord[]): void {
    for (const record of changed) bySeq.set(record.seq, record);
    const sorted = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
    store.setState({
      all: sorted.filter(({ isKept }) => !isKept),
      kept: sorted.filter(({ isKept }) => isKept),
    });
  }

  async function read(name: string): Promise<ReportRecord[]> {
    const saved = await log.orNull(`read ${name}`, records.read(name, storedReportSchema));
    if (saved) unreadable.delete(name);
    else unreadable.add(name);
    return saved ? [{ ...saved, seq: seqOf(name) }] : [];
  }
  const load = async (toRead: string[]): Promise<void> => show((await Promise.all(toRead.map(read))).flat());

  async function erase(gone: readonly ReportRecord[]): Promise<boolean> {
    for (const { seq } of gone) {
      await records.remove(reportName(seq));
      bySeq.delete(seq);
    }
    show([]);
    await removePhotos(
      context,
      gone.flatMap(({ photos }) => photos),
    );
    return gone.length > 0;
  }
  const eraseKept = (): Promise<boolean> => erase(store.getState().kept);

  await load(names);

  return {
    all: () => store.getState().all,
    kept: () => store.getState().kept,
    subscribe: store.subscribe,
    find,
    unreadableNames: () => [...unreadable],
    remove: (id) => serially(async () => void (await erase([find(id) ?? []].flat()))),
    removeKept: () => serially(eraseKept),

    save: (saved) =>
      serially(async () => {
        const replaced = find(saved.report.id);
        const record = { datedWithMs: time.differenceMs(), ...saved, seq: replaced?.seq ?? nextSeq() };
        await write(record).catch(async (error: unknown) => {
          // The kept reports are the first to go when space is short.
          if (!(await eraseKept())) throw error;
          await write(record);
        });
        show([record]);
        await removePhotos(context, replaced?.photos ?? []);
      }),

    note: ({ report }, outcome, fields) =>
      serially(async () => {
        const before = find(report.id);
        // A check-in may have found it listed or undone while its own request was under way.
        if (!before || before.undone || (before.syncState === "sent" && outcome.syncState === "failed"))
          return;
        const sentAt = before.sentAt ?? (outcome.syncState === "sent" ? time.now() : undefined);
        const changed = { ...before, ...outcome, sentAt, report: { ...before.report, ...fields } };
        const record = { ...storedReportSchema.parse(changed), seq: before.seq };
        if (JSON.stringify(record) === JSON.stringify(before)) return;
        await saveNote(record);
        show([record]);
      }),

    saveNotes: () =>
      serially(async () => {
        const owed = (): ReportRecord[] => [...bySeq.values()].filter((record) => unsaved.has(record));
        for (const record of owed()) await saveNote(record);
        return owed().length === 0;
      }),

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
