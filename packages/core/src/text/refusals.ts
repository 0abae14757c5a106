// What the server says when it declines a driver's request.
import { LIMITS } from "../limits";
import { formatNumber } from "./format";

export const refusals = {
  taskChanged: "Task changed by dispatcher",
  noSession: "Your session has ended. Sign in again.",
  wrongCredentials: "Wrong login or password.",
  tooManyAttempts: (minutes: number): string => `Too many attempts. Try again in ${minutes} min.`,
  tooManyRequests: "Too many requests. Try again in a minute.",
  loginTaken: "That login is taken. Choose another.",
  notApproved: "The dispatcher has not approved your account.",
  notFound: "This was not found.",
  taskNotFound: "This task was not found.",
  tooLarge: "This is too large to send.",
  serverError: "The server could not do this just now. Try again shortly.",
  idTaken: "This id is already in use.",
  alreadyReported: "This status has already been reported.",
  outOfOrder: "An earlier status has to be reported first.",
  notInTask: "This task has no such step. The dispatcher may have changed its route.",
  foreignVehicle: "This task has never had this vehicle.",
  photoMissing: "A photo has not reached the server yet.",
  photoInUse: "This photo already belongs to another report or message.",
  photoUnreadable: "This is not a whole JPEG, PNG or WebP photo.",
  photoNotSent: "Send the photo as multipart form data, in the field “file”.",
  photoTooLarge: `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB and ${LIMITS.photoPixels / 1e6} megapixels.`,
  photoQuota: `You can send up to ${LIMITS.photosBeforeApproval} photos until the dispatcher approves your account.`,
  tooManyPings: `Send at most ${formatNumber(LIMITS.pingsPerRequest)} pings at a time.`,
  mixedPings: "Pings sent together must be for one task.",
};
