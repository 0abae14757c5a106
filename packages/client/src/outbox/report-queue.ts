import type { LocalPhoto } from "../device";
import type { DriverContext } from "../driver-data";
import { succeeds } from "../errors";
import { removePhotos } from "../photos/remove";
import { createTurns } from "../turns";
import { reportName, seqOf } from "./names";
import { type Progress, type ReportRecord, type SavedReport, savedReportSchema } from "./report-record";

export interface ReportQueue {
  /** In creation order. A record is never mutated, only replaced. */
  all(): readonly ReportRecord[];
  find(id: string): ReportRecord | undefined;
  unreadableNames(): string[];
  /** Adds a report, or replaces the one with its id. Nothing shows until it is stored. */
  save(report: SavedReport): Promise<void>;
  /** Notes how sending went. If that cannot be stored, a restart only repeats a request that is safe to repeat. */
  note(id: string, progress: Partial<Progress>): Promise<void>;
  /** Deletes the record, and then its photos. */
  remove(id: string): Promise<void>;
  /** Call before fetching the server's list. Call the result once that list is stored, with the ids in it. */
  expectList(kind: ReportRecord["kind"]): (listedIds: string[]) => Promise<void>;
  reread(): Promise<void>;
  removeUnreadable(name: string): Promise<void>;
}

export async function openReportQueue(
  { account: { records }, device, events }: DriverContext,
  names: string[],
  nextSeq: () => number,
): Promise<ReportQueue> {
  const inTurn = createTurns();
  const unreadable = new Set<string>();
  let all: readonly ReportRecord[] = [];

  const find = (id: string): ReportRecord | undefined => all.find(({ report }) => report.id === id);
  const dropPhotos = (photos: LocalPhoto[]): Promise<void> => removePhotos(device.photoFiles, photos);
  const write = ({ seq, ...saved }: ReportRecord): Promise<void> => records.write(reportName(seq), saved);

  function show(changed: ReportRecord[]): void {
    const others = all.filter((record) => !changed.some(({ seq }) => seq === record.seq));
    all = [...others, ...changed].sort((a, b) => a.seq - b.seq);
    events.emit("reports");
  }

  async function read(name: string): Promise<ReportRecord[]> {
    const saved = await records.read(name, savedReportSchema).catch(() => null);
    if (saved) unreadable.delete(name);
    else unreadable.add(name);
    return saved ? [{ ...saved, seq: seqOf(name) }] : [];
  }
  const load = async (toRead: string[]): Promise<void> => show((await Promise.all(toRead.map(read))).flat());

  const remove = (id: string): Promise<void> =>
    inTurn(async () => {
      const record = find(id);
      if (!record) return;
      await records.remove(reportName(record.seq));
      all = all.filter((other) => other !== record);
      events.emit("reports");
      await dropPhotos(record.photos);
    });

  await load(names);

  return {
    all: () => all,
    find,
    remove,
    unreadableNames: () => [...unreadable],

    save: (saved) =>
      inTurn(async () => {
        const replaced = find(saved.report.id);
        const record = { ...saved, seq: replaced?.seq ?? nextSeq() };
        await write(record);
        show([record]);
        await dropPhotos(replaced?.photos.filter(({ id }) => !saved.report.photoIds?.includes(id)) ?? []);
      }),

    note: (id, progress) =>
      inTurn(async () => {
        const before = find(id);
        if (!before) return;
        const record = { ...before, ...progress };
        const isStored = await succeeds(write(record));
        show([record]);
        if (isStored && record.syncState === "sent") await dropPhotos(record.photos);
      }),

    expectList(kind) {
      // One acknowledged before the fetch began is in the list, unless the dispatcher has undone it.
      const sent = all.filter((record) => record.kind === kind && record.syncState === "sent");
      return async (listedIds) => {
        const settled = new Set([...listedIds, ...sent.map(({ report }) => report.id)]);
        for (const { report } of all) if (settled.has(report.id)) await succeeds(remove(report.id));
      };
    },

    reread: () => inTurn(async () => (unreadable.size > 0 ? load([...unreadable]) : undefined)),

    removeUnreadable: (name) =>
      inTurn(async () => {
        if (!unreadable.has(name)) return;
        await records.remove(name);
        unreadable.delete(name);
        events.emit("reports");
      }),
  };
}
