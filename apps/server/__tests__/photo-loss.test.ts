import { randomUUID } from "node:crypto";
import { sweepPhotos } from "../src/photos/sweep";
import {
  type TestServer,
  TestSocket,
  channelOf,
  iso,
  makeJpeg,
  movableClock,
  photoForm,
  startServer,
} from "./support";
import { countPhotoFiles, losePhotoFolder } from "./support/photo-folder";
import { DAY_MS, atOnce, driverOnTask, outcome } from "./support/suite";

let clock: ReturnType<typeof movableClock>;
let server: TestServer;
beforeEach(async () => {
  clock = movableClock();
  server = await startServer({ now: clock.now });
});
afterEach(() => server.close());

function sweepAfter(days: number) {
  clock.advance(days * DAY_MS);
  return sweepPhotos(server.app.services);
}

/** What a crash between the rename and the commit leaves. */
async function writeWithoutRow() {
  const image = await makeJpeg();
  await server.app.services.photoFiles.write({ full: image, thumb: image });
}

test("nothing is acknowledged while its photo's file is gone, and a new upload cures that", async () => {
  const { dispatch, driver, task } = await driverOnTask(server);
  await driver.reportUntil(task.id, "arrived_at_loading");
  const report = await driver.draftNext(task.id);
  const ids = [report.photoIds[0], await driver.uploadPhoto(), await driver.uploadPhoto()];
  const incident = { id: randomUUID(), type: "delay", at: iso(Date.now()), photoIds: [ids[1]] };
  const socket = await TestSocket.open(driver);
  const message = {
    type: "message.send",
    id: randomUUID(),
    channelId: (await channelOf(driver, "general")).id,
    text: "",
    photoId: ids[2],
  };
  const sendReports = async () => [
    await outcome(driver.post("/status-events", report)),
    await outcome(driver.post("/incidents", incident)),
  ];
  const uploadAgain = () =>
    atOnce(3, async (index) => driver.post("/photos", photoForm(await makeJpeg(), { id: ids[index] })));

  await losePhotoFolder(server);
  expect((await socket.ask(message)).code).toBe("photo_missing");
  // The second time they are repeats, as after an acknowledgement that was lost.
  for (let round = 0; round < 2; round++) {
    await losePhotoFolder(server);
    expect(await sendReports()).toEqual(Array(2).fill("422 photo_missing photoIds"));
    expect(await outcome(dispatch.get(`/dispatch/photos/${ids[0]}`))).toBe("404 not_found");
    await uploadAgain();
    expect(await sendReports()).toEqual(["200", "200"]);
    expect((await dispatch.get(`/dispatch/photos/${ids[0]}`)).status).toBe(200);
  }
  expect((await socket.ask(message)).type).toBe("message.ack");
});

test("only what nothing refers to is swept, and only after 30 days", async () => {
  const { dispatch, driver, task } = await driverOnTask(server);
  const [reported] = (await driver.reportUntil(task.id, "loaded")).photoIds;
  await dispatch.cancelTask(task.id);
  const refused = await driver.draft(task.id, { status: "unloaded", pointId: task.points[1].id });
  await driver.post("/status-events", refused);
  const ids = [reported, refused.photoIds[0], await driver.uploadPhoto()];
  await driver.post("/photos", photoForm(await makeJpeg(), { id: randomUUID(), offset: "0", size: "90000" }));
  await writeWithoutRow();

  await sweepAfter(29);
  expect(await countPhotoFiles(server)).toBe(9);
  await sweepAfter(2);
  expect(await countPhotoFiles(server)).toBe(4);
  expect(
    await atOnce(3, async (index) => (await dispatch.get(`/dispatch/photos/${ids[index]}`)).status),
  ).toEqual([200, 200, 404]);
});

test("a folder whose photos the database does not know is left alone", async () => {
  await atOnce(3, writeWithoutRow);
  await expect(sweepAfter(31)).rejects.toThrow("only 0 of 6 photo files");
  expect(await countPhotoFiles(server)).toBe(6);
});
