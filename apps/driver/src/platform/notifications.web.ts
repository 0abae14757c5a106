import { type NoticeTarget, type Notices, noticeKey } from "@haulpost/client";
import { inAppNotice } from "./in-app-notices";

const SHOWN_MS = 8000;

/** Notices inside the page need no permission. */
export const askNotifications = async (): Promise<boolean> => true;
export const canAskNotifications = async (): Promise<boolean> => false;

const clearAll = (): void => inAppNotice.setState(null);

export const notices: Notices = {
  show(notice) {
    inAppNotice.setState(notice, true);
    setTimeout(() => inAppNotice.getState() === notice && clearAll(), SHOWN_MS);
  },
  // These are for a driver who has left the app, and a page cannot reach them.
  showLater() {},
  clear(target) {
    const shown = inAppNotice.getState();
    if (shown && noticeKey(shown.target) === noticeKey(target)) clearAll();
  },
  clearAll,
};

/** The page's own notice opens its target. */
export const onNoticeTap: (open: (target: NoticeTarget) => void) => () => void = () => () => undefined;
