// One driver's half-filled forms, saved as they are typed.
import { LIMITS } from "@haulpost/core";
import { z } from "zod";
import { type StoreApi, createStore } from "zustand/vanilla";
import type { DriverContext } from "../context";
import type { LocalPhoto } from "../device";
import { removePhotos } from "../photos/remove";
import { countsAsReported, isCorrectable } from "../queue/records";
import type { ReportQueue } from "../queue/report-queue";
import { UNSENT } from "../storage/records";
import {
  type Draft,
  type FormRef,
  type StoredDraft,
  storedDraftSchema,
  storedFormSchema,
} from "../storage/stored-queue";
import type { TaskList } from "../tasks/task-list";
import {
  EMPTY_DRAFT,
  type SpareDraft,
  correctionKey,
  draftFromReport,
  draftOf,
  formKey,
  hasEntries,
  hasForm,
  isSameForm,
  spareDrafts,
  storedName,
  undoneDrafts,
} from "./form";

const cameraOwnerSchema = z.union([
  storedFormSchema,
  z.object({ kind: z.literal("chat"), channelId: z.string() }),
]);
/** The form or conversation that a photo is being taken for. */
export type CameraOwner = z.infer<typeof cameraOwnerSchema>;

export interface DraftsState {
  /** Read with `draftOf(state, form)`. The form of a failed or undone report is here from the start, filled in. */
  drafts: Record<string, Draft>;
  /** The forms of new reports that the driver has put something in. */
  unsent: StoredDraft[];
  spares: SpareDraft[];
  /** What waits for the camera. If it is set as the screens mount, Android destroyed them meanwhile. */
  interrupted: CameraOwner | null;
  /** The last change is on screen but not in storage. */
  isUnsaved: boolean;
}

/** Changes show in the store at once and are then saved. None of these rejects. */
export interface Drafts {
  store: StoreApi<DraftsState>;
  /** `typed` is merged field by field. */
  edit(form: FormRef, change: Partial<Omit<Draft, "photos">>): Promise<void>;
  addPhoto(form: FormRef, photo: LocalPhoto): Promise<void>;
  /** Deletes its file too. */
  removePhoto(form: FormRef, photoId: string): Promise<void>;
  /** Moves a spare draft's figures and photos into this form. */
  reuse(spare: SpareDraft, form: FormRef): Promise<void>;
  discard(form: FormRef): Promise<void>;
  discardCorrection(reportId: string): Promise<void>;
  /** Await this before opening the camera, since Android may kill the app meanwhile. */
  cameraOpened(owner: CameraOwner): Promise<void>;
  /** Call when the camera returns, and after going back to `interrupted`, which this clears. */
  cameraClosed(): Promise<void>;
}

const DRAFTS = `${UNSENT}draft/`;
const CAMERA = "camera-form";

export async function openDrafts(
  context: DriverContext,
  reports: ReportQueue,
  tasks: TaskList,
): Promise<Drafts> {
  const { records, log, time, user } = context;
  const names = await records.names(DRAFTS);
  /** By stored name. */
  const edited = new Map<string, StoredDraft>();
  for (const name of names) {
    const entry = await records.readCached(name, storedDraftSchema);
    if (entry) edited.set(name.slice(DRAFTS.length), entry);
  }
  const interrupted = await records.readCached(CAMERA, cameraOwnerSchema);
  const store = createStore<DraftsState>(() => ({
    drafts: {},
    unsent: [],
    spares: [],
    interrupted,
    isUnsaved: false,
  }));

  const nameOf = (form: FormRef): string =>
    [...edited].find(([, entry]) => isSameForm(entry.form, form))?.[0] ?? storedName(form);

  function isOutdated(form: FormRef): boolean {
    const task = form.kind === "status" && form.correctsId === undefined && tasks.find(form.taskId);
    return !!task && !hasForm(task, form);
  }

  function show(): void {
    const corrections = reports
      .all()
      .filter(isCorrectable)
      .map((record) => [correctionKey(record.report.id), draftFromReport(record)] as const);
    const undone = tasks.all().flatMap((task) => undoneDrafts(task, reports.find));
    const typed = [...edited.values()]
      .filter(({ form }) => !isOutdated(form))
      .map(({ form, draft }) => [formKey(form), draft] as const);
    const unsent = [...edited.values()].filter(
      ({ form, draft }) => form.correctsId === undefined && hasEntries(draft),
    );
    store.setState({
      drafts: Object.fromEntries([...corrections, ...undone, ...typed]),
      unsent,
      spares: spareDrafts(unsent, [...reports.all(), ...reports.kept()], tasks.find),
    });
  }

  const isQueued = ({ id }: LocalPhoto): boolean =>
    reports.all().some((record) => countsAsReported(record) && record.report.photoIds?.includes(id));

  /** The files of dropped photos go only after the draft that named them, and never from under a report. */
  async function save(name: string, entry: StoredDraft | null): Promise<void> {
    const draft = entry?.draft;
    const dropped = edited
      .get(name)
      ?.draft.photos.filter((photo) => !draft?.photos.includes(photo) && !isQueued(photo));
    if (entry) edited.set(name, entry);
    else if (!edited.delete(name)) return;
    show();
    const isStored = await log.attempt(
      "save a draft",
      draft ? records.write(DRAFTS + name, entry) : records.remove(DRAFTS + name),
    );
    store.setState({ isUnsaved: entry !== null && !isStored });
    if (isStored) await removePhotos(context, dropped ?? []);
  }

  function update(form: FormRef, change: (draft: Draft) => Partial<Draft>): Promise<void> {
    const name = nameOf(form);
    // A shot can come back from the camera after its form has given way to another.
    const draft =
      edited.get(name)?.draft ?? (isOutdated(form) ? EMPTY_DRAFT : draftOf(store.getState(), form));
    return save(name, { form, draft: { ...draft, ...change(draft) } });
  }

  async function setCameraForm(form: CameraOwner | null): Promise<void> {
    store.setState({ interrupted: form });
    await log.attempt("note the camera's form", form ? records.write(CAMERA, form) : records.remove(CAMERA));
  }

  /** Its form can no longer be opened, or a kill came between saving its report and clearing it. */
  function isLeftOver(form: FormRef, draft: Draft): boolean {
    if (form.correctsId !== undefined) return reports.find(form.correctsId)?.syncState !== "failed";
    if (form.kind === "incident" || tasks.find(form.taskId)) return draft.photos.some(isQueued);
    // A task also goes missing for a while: from a driver who is not approved, and from a restored server.
    const isRecent = draft.photos.some(
      ({ takenAt }) => time.now() - Date.parse(takenAt) < LIMITS.endedTaskShownMs,
    );
    return tasks.store.getState().hasLoaded && user.getState().approval === "approved" && !isRecent;
  }
  for (const [name, { form, draft }] of edited) if (isLeftOver(form, draft)) await save(name, null);
  reports.subscribe(show);
  tasks.store.subscribe(({ byId }, before) => byId === before.byId || show());
  show();

  return {
    store,
    edit: (form, change) =>
      update(form, ({ typed }) => ({ ...change, typed: { ...typed, ...change.typed } })),
    addPhoto: (form, photo) => update(form, ({ photos }) => ({ photos: [...photos, photo] })),
    removePhoto: (form, photoId) =>
      update(form, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) })),
    async reuse(spare, form) {
      await update(form, () => spare.draft);
      if (spare.form && !store.getState().isUnsaved) await save(nameOf(spare.form), null);
    },
    discard: (form) => save(nameOf(form), null),
    discardCorrection: (reportId) => save(correctionKey(reportId), null),
    cameraOpened: setCameraForm,
    cameraClosed: () => setCameraForm(null),
  };
}
