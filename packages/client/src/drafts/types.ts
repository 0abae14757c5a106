import type { IncidentType, TypedFigures } from "@haulpost/core";
import type { StoreApi } from "zustand/vanilla";
import type { LocalPhoto } from "../device";

/** Names a form. With `correctsId` it is the form that corrects that failed report. */
export type FormRef =
  | { kind: "status"; taskId: string; stepKey: string; correctsId?: string }
  | { kind: "incident"; correctsId?: string };

/** What a form holds. A status uses `typed`, an incident the last three, and both use `photos`. */
export interface Draft {
  photos: LocalPhoto[];
  typed: TypedFigures;
  incidentType: IncidentType | null;
  comment: string;
  /** The linked task: null for none, and undefined until the driver chooses. */
  taskId?: string | null;
}

export interface DraftsState {
  /** Read with `draftOf(state, form)`. A failed report's correction is here from the start, filled in. */
  drafts: Record<string, Draft>;
  /** The form waiting for the camera. If it is set as the screens mount, Android destroyed them meanwhile. */
  interrupted: FormRef | null;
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
  discard(form: FormRef): Promise<void>;
  /** Await this before opening the camera, since Android may kill the app meanwhile. */
  cameraOpened(form: FormRef): Promise<void>;
  /** Call when the camera returns, and after going back to `interrupted`, which this clears. */
  cameraClosed(): Promise<void>;
}
