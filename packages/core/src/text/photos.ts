import { LIMITS } from "../limits";

// Taking, showing and removing photos, in a report or a message.
export const photos = {
  label: (count: number): string => `Photos · ${count} of ${LIMITS.photosPerReport}`,
  take: "Take photo",
  open: (number: number): string => `Open photo ${number}`,
  remove: (number: number): string => `Remove photo ${number}`,
  problems: {
    camera_refused: {
      title: "The camera is off for Haulpost.",
      message: "Allow Camera in the settings to add a photo.",
    },
    storage_refused: {
      title: "Storage is off for Haulpost.",
      message: "This Android needs it to take a photo. Allow Storage in the settings.",
    },
    failed: {
      title: "That photo could not be added.",
      message: "Check that the phone has free storage, and try again.",
    },
    lost: {
      title: "Your last photo was not kept.",
      message: "The phone closed Haulpost while the camera was open. Everything else is here: take it again.",
    },
  },
  full: `A report holds ${LIMITS.photosPerReport} photos. Remove one to take another.`,
  removal: {
    action: "Remove",
    title: (number: number): string => `Remove photo ${number}?`,
    message: "It will not go with the report, and can’t be brought back.",
    keep: "Keep it",
  },
};
