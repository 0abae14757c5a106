export const common = {
  appName: "Haulpost",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  send: "Send",
  retry: "Try again",
  loading: "Loading…",
  offline: "Offline",
  openSettings: "Open settings",
  clearSearch: "Clear the search",
};
