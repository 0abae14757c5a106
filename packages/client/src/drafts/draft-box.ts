// One driver's half-filled forms, saved as they are typed.
import type { LocalPhoto } from "../device";
import type { DriverContext } from "../driver-data";
import { succeeds } from "../errors";
import type { ReportQueue } from "../outbox/report-queue";
import { type ReportRecord, isCorrectable } from "../outbox/report-record";
import { removePhotos } from "../photos/remove";
import { UNSENT } from "../storage/records";
import type { TaskList } from "../tasks/task-list";
import { correctionKey, draftOf, formKey } from "./form";
import { type SavedDraft, correctionDraft, formSchema, savedDraftSchema } from "./saved-draft";
import type { Draft, DraftsState, FormRef } from "./types";

const DRAFTS = `${UNSENT}draft/`;
const CAMERA = "camera-form";

export interface DraftBox {
  state(): DraftsState;
  update(form: FormRef, change: (draft: Draft) => Partial<Draft>): Promise<void>;
  /** Takes a `formKey`. */
  discard(key: string): Promise<void>;
  setCameraForm(form: FormRef | null): Promise<void>;
}

export async function openDraftBox(
  { account: { records }, device, events }: DriverContext,
  reports: ReportQueue,
  tasks: TaskList,
): Promise<DraftBox> {
  const names = await records.names(DRAFTS);
  const saved = (await Promise.all(names.map((name) => records.readCached(name, savedDraftSchema)))).filter(
    (entry) => entry !== null,
  );
  const edited = new Map(saved.map(({ form, draft }) => [formKey(form), draft]));
  const corrections = new WeakMap<ReportRecord, Draft>();
  let interrupted = await records.readCached(CAMERA, formSchema);
  let isUnsaved = false;

  function state(): DraftsState {
    const untouched = reports
      .all()
      .filter(isCorrectable)
      .map((record): [string, Draft] => {
        const draft = corrections.get(record) ?? correctionDraft(record);
        corrections.set(record, draft);
        return [correctionKey(record.report.id), draft];
      });
    return { drafts: Object.fromEntries([...untouched, ...edited]), interrupted, isUnsaved };
  }

  const isQueued = ({ id }: LocalPhoto): boolean =>
    reports.all().some(({ report }) => report.photoIds?.includes(id));

  /** The files of dropped photos go only after the draft that named them, and never from under a report. */
  async function store(key: string, entry: SavedDraft | null): Promise<void> {
    const draft = entry?.draft;
    const dropped = edited
      .get(key)
      ?.photos.filter((photo) => !draft?.photos.includes(photo) && !isQueued(photo));
    if (draft) edited.set(key, draft);
    else edited.delete(key);
    events.emit("drafts");
    const isStored = await succeeds(
      draft ? records.write(DRAFTS + key, entry) : records.remove(DRAFTS + key),
    );
    isUnsaved = entry !== null && !isStored;
    events.emit("drafts");
    if (isStored) await removePhotos(device.photoFiles, dropped ?? []);
  }

  /** Its form can no longer be opened, or a kill came between saving its report and clearing it. */
  function isLeftOver(form: FormRef, draft: Draft): boolean {
    if (form.correctsId !== undefined) return reports.find(form.correctsId)?.syncState !== "failed";
    if (form.kind === "status" && tasks.hasLoaded() && !tasks.find(form.taskId)) return true;
    return draft.photos.some(isQueued);
  }
  for (const { form, draft } of saved) if (isLeftOver(form, draft)) await store(formKey(form), null);

  return {
    state,
    update(form, change) {
      const draft = draftOf(state(), form);
      return store(formKey(form), { form, draft: { ...draft, ...change(draft) } });
    },
    discard: async (key) => (edited.has(key) ? store(key, null) : undefined),
    async setCameraForm(form) {
      interrupted = form;
      events.emit("drafts");
      await succeeds(form ? records.write(CAMERA, form) : records.remove(CAMERA));
    },
  };
}
