import type { Notice, NoticeTarget } from "@haulpost/client";
import { inAppNotices } from "./in-app-notices";
import { newLocalId } from "./local-id";

const SHOWN_MS = 8000;

const tapListeners = new Set<(target: NoticeTarget) => void>();

/** Notices inside the page need no permission. */
export const askNotifications = async (): Promise<boolean> => true;
export const canAskNotifications = async (): Promise<boolean> => false;

export function notify(notice: Notice): void {
  const id = newLocalId();
  const dismiss = (): void =>
    inAppNotices.setState(({ notices }) => ({ notices: notices.filter((shown) => shown.id !== id) }));
  const open = (): void => {
    dismiss();
    tapListeners.forEach((listener) => listener(notice.target));
  };
  inAppNotices.setState(({ notices }) => ({ notices: [...notices, { ...notice, id, open, dismiss }] }));
  setTimeout(dismiss, SHOWN_MS);
}

export function onNoticeTap(open: (target: NoticeTarget) => void): () => void {
  tapListeners.add(open);
  return () => tapListeners.delete(open);
}
