// Why the position is asked for, and what it means when it can't be had.
export const location = {
  hidden: "The dispatcher cannot see your position.",
  rough: "The dispatcher sees only your rough position.",

  reasons: {
    unasked: "Haulpost has not been allowed to use your location yet.",
    denied: "Location access is off for Haulpost. Statuses still send, without coordinates.",
    foreground: "Set location to “Always” or “Allow all the time”. Statuses still send, without coordinates.",
    switched_off: "Location is switched off on this phone. Statuses still send, without coordinates.",
    approximate: "Turn on precise location for Haulpost.",
    not_started: "The phone did not start sharing it.",
  },
  deniedInBrowser:
    "Allow location in this site’s browser settings. Statuses still send, without coordinates.",
  renewing: (seconds: number): string =>
    `Finding your position. Until then, the one from ${seconds} s ago is used.`,
  allow: "Allow location",
  checkAgain: "Check again",

  explanations: {
    foreground: {
      title: "Share your position",
      message:
        "The dispatcher follows your truck from Task accepted until Completed, and each status says where it was sent. Between tasks your position is not shared.",
    },
    background: {
      title: "Keep sharing with the screen off",
      message:
        "Haulpost collects your location during a task even when the app is closed or not in use, so that the dispatcher sees you while you drive. Choose “Always” or “Allow all the time” next.",
    },
    confirm: "Continue",
    cancel: "Not now",
  },
};
