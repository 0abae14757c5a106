import { messageRows } from "../src/components/chat/message-rows";

const OWN = "own-driver";
const NOON = new Date(2030, 4, 14, 12).getTime();

const message = (seq, senderId, minutes = 0) => ({
  id: `m${seq}`,
  channelId: "general",
  seq,
  senderId,
  senderName: senderId,
  text: `Message ${seq}`,
  photoId: null,
  photoWidth: null,
  photoHeight: null,
  sentAt: new Date(NOON + minutes * 60_000).toISOString(),
  removed: false,
});

const rowsOf = (messages, { unsent = [], peerReadSeq = null, ...rest } = {}) =>
  messageRows(
    { messages, acknowledged: [], hasOlder: false, firstUnread: null, ...rest },
    unsent,
    OWN,
    peerReadSeq,
  );

test("a run ends with another sender or a pause of five minutes", () => {
  const rows = rowsOf([
    message(1, "olga"),
    message(2, "olga", 4),
    message(3, "olga", 9),
    message(4, "marek", 9),
  ]);
  expect(rows.map((row) => row.startsRun)).toEqual([true, false, true, true]);
  expect(rows.map((row) => row.endsRun)).toEqual([false, true, true, true]);
});

test("a removed message has no name, so the one after it is named", () => {
  const rows = rowsOf([{ ...message(1, "olga"), removed: true }, message(2, "olga"), message(3, "olga")]);
  expect(rows.map((row) => row.startsRun)).toEqual([true, true, false]);
});

test("midnight on the phone starts a new day, even within a run", () => {
  const rows = rowsOf([message(1, "olga", 718), message(2, "olga", 719), message(3, "olga", 720)]);
  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
  expect(rows[2].startsRun).toBe(true);
});

test("the unread line starts a new run, so the message under it is named", () => {
  const rows = rowsOf([message(1, "olga"), message(3, "olga")], { firstUnread: { seq: 3, count: 1 } });
  expect(rows.map((row) => row.unreadFromHere)).toEqual([0, 1]);
  expect(rows[1].startsRun).toBe(true);
});

test("own messages show how far each has got", () => {
  const unsent = [{ id: "u1", text: "Late", photo: null, deliveryState: "failed", problem: "No signal" }];
  const rows = rowsOf([message(1, "olga"), message(2, OWN), message(3, OWN)], { peerReadSeq: 2, unsent });
  expect(rows.map((row) => row.message.delivery)).toEqual([null, "read", "sent", "failed"]);
  expect(rows.every((row) => row.endsRun)).toBe(true);
});

test("an older page changes none of the rows already shown", () => {
  const all = Array.from({ length: 100 }, (_, index) => message(index + 1, "olga"));
  const before = rowsOf(all.slice(50), { hasOlder: true });
  const after = rowsOf(all);
  expect(after).toHaveLength(100);
  expect(after.slice(-before.length)).toEqual(before);
});
