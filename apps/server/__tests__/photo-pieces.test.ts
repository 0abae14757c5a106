import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { LIMITS } from "@haulpost/core";
import fc from "fast-check";
import { TestDispatcher, TestDriver, eventually, makeJpeg, photoForm } from "./support";
import { makeTempDir, removeDir, spawnServer } from "./support/cli";
import { countPhotoFiles, losePhotoFolder, noisyImage } from "./support/photo-folder";
import { MINUTE_MS, atOnce, driverOnTask, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
let photo: Buffer;
let driver: TestDriver;
let id: string;
beforeAll(async () => void (photo = await noisyImage().webp().toBuffer()));
beforeEach(async () => void ([driver, id] = [await suite.server.dispatch.addDriver(), randomUUID()]));

const pieceForm = (offset: number, end?: number, changes: object = {}) =>
  photoForm(photo.subarray(offset, end), { id, offset: `${offset}`, size: `${photo.length}`, ...changes });
const send = async (...piece: Parameters<typeof pieceForm>) =>
  (await driver.post("/photos", pieceForm(...piece))).body;

async function expectSameAsWhole() {
  const [pieced, whole] = [
    await driver.get(`/photos/${id}`),
    await driver.get(`/photos/${await driver.uploadPhoto(photo)}`),
  ];
  expect(pieced.headers.get("content-type")).toBe("image/jpeg");
  expect(pieced.body.equals(whole.body)).toBe(true);
}

/** Sends the first half of a request and leaves it open. */
async function startSending(form: FormData) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const socket = connect(Number(new URL(driver.url).port), "127.0.0.1").resume();
  socket.write(
    `POST /photos HTTP/1.1\r\nhost: x\r\nauthorization: Bearer ${driver.token}\r\n` +
      `content-type: ${encoded.headers.get("content-type")}\r\ncontent-length: ${body.length}\r\n\r\n`,
  );
  socket.write(body.subarray(0, body.length / 2));
  return socket;
}

const untilFileCount = (count: number) =>
  eventually(async () => expect(await countPhotoFiles(suite.server)).toBe(count));

test("pieces make the same photo as one upload, across a cut, a restart and a change of node", async () => {
  const before = await countPhotoFiles(suite.server);
  expect(await send(0, 9000)).toEqual({ received: 9000 });
  const cut = await startSending(pieceForm(9000, 30_000));
  await untilFileCount(before + 2);
  cut.destroy();
  await untilFileCount(before + 1);
  await suite.server.restart();

  const node = await suite.server.addNode();
  const onOtherNode = await driver.on(node.url).post("/photos", pieceForm(9000, 20_000));
  await node.close();
  expect(onOtherNode.body).toEqual({ received: 20_000 });
  expect(await outcome(driver.get(`/photos/${id}`))).toBe("404 not_found");
  expect(await send(20_000)).toEqual({ remoteKey: id });
  expect(await countPhotoFiles(suite.server)).toBe(before + 2);
  await expectSameAsWhole();
});

test("an acknowledged piece outlives kill -9", async () => {
  const dataDir = makeTempDir();
  let server = await spawnServer({ dataDir });
  try {
    driver = await new TestDispatcher(server.url, server.dispatchKey).addDriver();
    await send(0, 9000);
    await send(9000, 20_000);
    await server.stop("SIGKILL");
    server = await spawnServer({ dataDir });
    driver = driver.on(server.url);
    expect(await send(20_000)).toEqual({ remoteKey: id });
    await expectSameAsWhole();
  } finally {
    await server.stop();
    removeDir(dataDir);
  }
}, 60_000);

test("a wrong offset or a repeat is told where to go on, and changes nothing", async () => {
  expect(await send(500, 900)).toEqual({ received: 0 });
  await send(0, 9000);
  for (const offset of ["0", "100", "9001", "99999999"])
    expect(await send(300, 700, { offset })).toEqual({ received: 9000 });
  expect(await send(9000)).toEqual({ remoteKey: id });
  expect(await send(0, 9000)).toEqual({ remoteKey: id });
  await expectSameAsWhole();
});

test("a changed size starts again", async () => {
  await send(100, 9100, { offset: "0", size: "777777" });
  expect(await send(9000)).toEqual({ received: 0 });
  await send(0, 4000);
  await send(4000);
  await expectSameAsWhole();
});

test("pieces of any length, each racing its own retries, corrupt nothing", async () => {
  const lengths = fc.infiniteStream(fc.integer({ min: 1, max: 30_000 }));
  const property = fc.asyncProperty(fc.noBias(lengths), async (next) => {
    id = randomUUID();
    const before = await countPhotoFiles(suite.server);
    for (let offset = 0; offset < Infinity;) {
      const answers = await atOnce(4, () => send(offset, offset + next.next().value));
      expect(answers.filter(({ code }) => code)).toEqual([]);
      offset = Math.max(...answers.map(({ received = Infinity }) => received));
    }
    expect(await countPhotoFiles(suite.server)).toBe(before + 2);
    await expectSameAsWhole();
  });
  await fc.assert(property, { seed: 12, numRuns: 8 });
}, 60_000);

test("another driver's pieces under the same id are kept apart", async () => {
  await send(0, 9000);
  const stranger = await suite.server.dispatch.addDriver();
  expect((await stranger.post("/photos", pieceForm(100, 900, { offset: "9000" }))).body).toEqual({
    received: 0,
  });
  await stranger.post("/photos", pieceForm(100, 900, { offset: "0" }));
  await send(9000);
  await expectSameAsWhole();
});

test.each([
  [{ size: "10" }, "422 invalid size"],
  [{ size: `${LIMITS.photoBytes + 1}` }, "413 too_large"],
  [{ offset: "-1" }, "422 invalid offset"],
  [{ offset: "" }, "422 invalid offset"],
])("a piece with %j is refused", async (changes, expected) => {
  expect(await outcome(driver.post("/photos", pieceForm(0, 900, changes)))).toBe(expected);
});

test.each(["id", "offset", "size"])("a piece needs its %s", async (field) => {
  const form = pieceForm(0, 900);
  form.delete(field);
  expect(await outcome(driver.post("/photos", form))).toBe(`422 invalid ${field}`);
});

test("pieces that add up to no photo are refused, and leave nothing behind", async () => {
  const before = await countPhotoFiles(suite.server);
  await send(100, 9100, { offset: "0" });
  expect(await send(9000)).toMatchObject({ code: "invalid", field: "file" });
  expect(await countPhotoFiles(suite.server)).toBe(before);
});

test("an eleventh upload at once must wait, unless one of the ten has lost its signal", async () => {
  const before = await countPhotoFiles(suite.server);
  const sockets = await atOnce(10, () => startSending(photoForm(photo)));
  await untilFileCount(before + 10);
  const refused = await driver.post("/photos", pieceForm(0, 900));
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "2"]);
  await (await suite.server.dispatch.addDriver()).uploadPhoto();

  suite.clock.advance(MINUTE_MS);
  const oneCloses = Promise.race(sockets.map((socket) => once(socket, "close")));
  expect(await send(0, 900)).toEqual({ received: 900 });
  await oneCloses;
  for (const socket of sockets) socket.destroy();
  await untilFileCount(before + 3);
});

test("past 500 MB the oldest unused photo gives way, and a report's never does", async () => {
  const cast = await driverOnTask(suite.server);
  driver = cast.driver;
  const [used] = (await driver.reportUntil(cast.task.id, "loaded")).photoIds;
  const unused = await driver.uploadPhoto();
  const statuses = () =>
    atOnce(2, async (index) => (await driver.get(`/photos/${[used, unused][index]}`)).status);
  const startLargest = () => send(0, 10, { id: randomUUID(), size: `${LIMITS.photoBytes}` });
  for (let count = 0; count < 49; count++) await startLargest();
  expect(await statuses()).toEqual([200, 200]);
  expect(await startLargest()).toEqual({ received: 10 });
  expect(await statuses()).toEqual([200, 404]);
}, 30_000);

test("unfinished photos count towards the 20 of a driver who is not approved", async () => {
  driver = await TestDriver.register(suite.server.url);
  await send(0, 900);
  for (let count = 1; count < 20; count++) await send(0, 900, { id: randomUUID() });
  expect(await outcome(driver.post("/photos", photoForm(await makeJpeg())))).toBe("403 photo_quota");
  expect(await send(900)).toEqual({ remoteKey: id });
});

test("pieces that the server has lost are asked for again", async () => {
  await send(0, 9000);
  await losePhotoFolder(suite.server);
  expect(await send(9000)).toEqual({ received: 0 });
  await send(0, 100);
  await send(100);
  await expectSameAsWhole();
});
