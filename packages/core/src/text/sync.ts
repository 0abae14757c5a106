// What the app says about saving, sending and the tasks it learns of.
export const sync = {
  unreachable: "The server can’t be reached. Check your connection and try again.",
  notSaved: "The phone couldn’t save this. Free some storage and try again.",
  unexpected: "Something went wrong. Try again.",
  signedOut: "Your session has ended. Sign in again.",
  storeTooNew: "This phone holds data from a newer Haulpost. Update the app; nothing has been changed.",
  storeUnreadable: "The phone’s storage can’t be read right now. Nothing has been deleted. Try again.",
  taskChanged: "Task changed by dispatcher",
  changeLost:
    "The server has lost a change to this task. This goes by itself once the dispatcher repeats it.",
  stepNotNext: "This is no longer the task’s next status. Go back to the task to see what is.",
  notCorrectable: "This report no longer needs correcting.",
  photoLost: "A photo is no longer on this phone. Take it again.",
  announced: (hasPhotos: boolean): string =>
    `The dispatcher has been told.${hasPhotos ? " Photos are on their way." : ""}`,
  notices: {
    assigned: (number: string): string => `New task ${number}`,
    changed: (number: string): string => `Task ${number} changed`,
    changedBody: "The dispatcher updated it. Open the task to see what is next.",
    cancelled: (number: string): string => `Task ${number} cancelled`,
    reassigned: (number: string): string => `Task ${number} given to another driver`,
    withdrawnBody: "You no longer need to report on it.",
    approved: "Your registration is approved",
    approvedBody: "The dispatcher can now send you tasks.",
    rejected: "Your registration was not approved",
    rejectedBody: "Open Haulpost to write to the dispatcher.",
    sessionExpired: "Sign in to Haulpost again",
    sessionExpiredBody: "Your reports and positions are kept on this phone, and go once you sign in.",
  },
};
