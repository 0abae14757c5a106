// The status form, and the photos and position that any report carries.
import { LIMITS } from "../limits";

export const report = {
  photos: {
    label: (count: number): string => `Photos · ${count} of ${LIMITS.photosPerReport}`,
    take: "Take photo",
    open: (number: number): string => `Open photo ${number}`,
    remove: (number: number): string => `Remove photo ${number}`,
    refusedTitle: "No camera access.",
    refused: "Allow Haulpost to use the camera, then take the photo.",
    failed: "That photo could not be read or saved. Check that the phone has free space, and take it again.",
  },
  position: {
    found: (time: string): string => `Position found · ${time}`,
    searching: "Finding your position. You can send without it.",
    missing: "No position. This will be sent without coordinates.",
  },
};
