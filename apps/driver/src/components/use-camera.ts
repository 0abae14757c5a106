import type { CameraOwner, Drafts, LocalPhoto } from "@haulpost/client";
import { useEffect, useEffectEvent, useState } from "react";
import { createStore, useStore } from "zustand";
import { openCameraOwner } from "../navigation/navigator";
import { type PhotoOutcome, pickPhotos, recoverPhotos, takePhoto } from "../platform/camera";
import { useDriver } from "../use-client";

interface Camera {
  take(): void;
  /** Opens the phone's library. */
  pick(most: number): void;
  /** True until the photos have been shrunk and handed over. */
  isBusy: boolean;
  /** Why the last try gave no photo. Show it with `CameraProblem`. */
  problem: PhotoOutcome["problem"];
}

const keyOf = (owner: CameraOwner): string => JSON.stringify(owner, Object.keys(owner).sort());

/** What came of a launch whose screen died, until that screen is back to take it. */
const recovered = createStore<(PhotoOutcome & { ownerKey: string }) | null>(() => null);

/** Android may close the app while its camera is open. The screen comes back once, with the shot if there is one. */
export async function resumeAfterCamera(drafts: Drafts): Promise<void> {
  const outcome = await recoverPhotos();
  const { interrupted } = drafts.store.getState();
  if (!outcome || !interrupted) return;
  // A form keeps its shot even if it can no longer be opened.
  if (interrupted.kind !== "chat")
    for (const photo of outcome.photos.splice(0)) await drafts.addPhoto(interrupted, photo);
  recovered.setState({ ...outcome, ownerKey: keyOf(interrupted) });
  await drafts.cameraClosed();
  openCameraOwner(interrupted);
}

/** `onPhotos` also gets a conversation's photos that were taken just before the app was closed. */
export function useCamera(owner: CameraOwner, onPhotos: (photos: LocalPhoto[]) => unknown): Camera {
  const { drafts } = useDriver();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Camera["problem"]>(null);
  const waiting = useStore(recovered, (outcome) => (outcome?.ownerKey === keyOf(owner) ? outcome : null));
  if (waiting && waiting.problem !== problem) setProblem(waiting.problem);

  const handOver = useEffectEvent(onPhotos);
  useEffect(() => {
    if (!waiting) return;
    recovered.setState(null);
    if (waiting.photos.length > 0) handOver(waiting.photos);
  }, [waiting]);

  async function launch(source: () => Promise<PhotoOutcome>): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    await drafts.cameraOpened(owner);
    const outcome = await source();
    if (outcome.photos.length > 0) await onPhotos(outcome.photos);
    await drafts.cameraClosed();
    setProblem(outcome.problem);
    setBusy(false);
  }

  return {
    take: () => void launch(takePhoto),
    pick: (most) => void launch(() => pickPhotos(most)),
    isBusy,
    problem,
  };
}
