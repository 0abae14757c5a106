import { createStore } from "zustand/vanilla";
import type { OpenDriver } from "../driver-data";
import { formKey } from "./form";
import type { Drafts, DraftsState } from "./types";

const EMPTY: DraftsState = { drafts: {}, interrupted: null, isUnsaved: false };

export function createDrafts({ events, current }: OpenDriver): Drafts {
  const store = createStore<DraftsState>(() => EMPTY);
  const show = (): void => store.setState(current()?.drafts.state() ?? EMPTY);
  for (const change of ["driver", "reports", "drafts"] as const) events.on(change, show);

  return {
    store,
    edit: async (form, change) =>
      current()?.drafts.update(form, ({ typed }) => ({ ...change, typed: { ...typed, ...change.typed } })),
    addPhoto: async (form, photo) =>
      current()?.drafts.update(form, ({ photos }) => ({ photos: [...photos, photo] })),
    removePhoto: async (form, photoId) =>
      current()?.drafts.update(form, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) })),
    discard: async (form) => current()?.drafts.discard(formKey(form)),
    cameraOpened: async (form) => current()?.drafts.setCameraForm(form),
    cameraClosed: async () => current()?.drafts.setCameraForm(null),
  };
}
