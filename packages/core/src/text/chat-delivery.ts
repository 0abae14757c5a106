// Why a message did not go, and what a notification about one says.
import { LIMITS } from "../limits";

export const chatDelivery = {
  dispatcher: "Dispatcher",
  general: "General",
  unnamedDriver: "Driver",
  nameWithoutLetter: "A name needs at least one letter.",
  nameOfDispatcher: "This name could be taken for the dispatcher. Give the name on the driving licence.",
  taskAssigned: "Open Haulpost to see the cargo and its deadlines.",
  emptyMessage: "Write a message or add a photo.",
  noConnection: "There was no connection.",
  interrupted: "The app closed before this was sent.",
  unreadable: "This message could not be read from the phone. Restart the app to try again, or delete it.",
  tooManyUnsent: "Too many messages are unsent. Retry or delete some of them first.",
  tooFast: "You are writing too fast. Wait a few seconds and try again.",
  notMember: "You are not in this channel.",
  cannotLeave: "Only a regional channel can be left. You can mute this one.",
  driverNotFound: "This driver was not found.",
  driverUnreachable: "This driver can no longer be reached in chat.",
  replyElsewhere: "The message that this replies to is not in this conversation.",
  notWithSelf: "Choose a driver other than yourself.",
  blockedByYou: "You have blocked this driver. Unblock them to write.",
  blockedByPeer: "You can’t write to this driver.",
  frameTooLarge: `A frame can be at most ${LIMITS.socketFrameBytes / 1024} KB.`,
  frameUnreadable: "A frame must be JSON.",
};
