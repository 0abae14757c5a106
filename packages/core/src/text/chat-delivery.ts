// Why a message did not go, and what a notification about one says.
export const chatDelivery = {
  dispatcher: "Dispatcher",
  general: "General",
  photo: "Photo",
  emptyMessage: "Write a message or add a photo.",
};
