import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { TestDriver, makeJpeg, photoForm, plainImage, succeeded } from "./support";
import { countPhotoFiles, noisyImage } from "./support/photo-folder";
import { atOnce, driverOnTask, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
let driver: TestDriver;
beforeEach(async () => void (driver = await suite.server.dispatch.addDriver()));

const served = async (path: string) => sharp((await driver.get(path)).body).metadata();
const countFiles = () => countPhotoFiles(suite.server);

test("a photo is served upright, at most 1,600 px long, and with no trace of where it was taken", async () => {
  const sideways = await plainImage(2400, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 13/1 0/1" } })
    .jpeg()
    .toBuffer();
  const id = await driver.uploadPhoto(sideways);
  const [full, thumb] = [await served(`/photos/${id}`), await served(`/photos/${id}?size=thumb`)];
  expect([full.width, full.height, thumb.width, thumb.height]).toEqual([1067, 1600, 320, 480]);
  expect([full.exif, full.orientation, thumb.exif]).toEqual([undefined, undefined, undefined]);
});

test.each(["png", "webp"] as const)("a %s is judged by its content, and never enlarged", async (format) => {
  const id = await driver.uploadPhoto(await plainImage(64, 48).toFormat(format).toBuffer());
  expect(await served(`/photos/${id}`)).toMatchObject({ format: "jpeg", width: 64, height: 48 });
});

const halfOf = async (bytes: Promise<Buffer>) => (await bytes).subarray(0, (await bytes).length / 2);

test.each([
  ["an empty file", async () => Buffer.alloc(0), "422 invalid file"],
  ["text", async () => Buffer.from("not a photo"), "422 invalid file"],
  [
    "an SVG",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    "422 invalid file",
  ],
  ["a GIF", () => plainImage().gif().toBuffer(), "422 invalid file"],
  ["half a JPEG", () => halfOf(noisyImage().jpeg().toBuffer()), "422 invalid file"],
  ["half a large JPEG", () => halfOf(makeJpeg(3000, 2000)), "422 invalid file"],
  ["half a PNG", () => halfOf(noisyImage().png().toBuffer()), "422 invalid file"],
  ["half a WebP", () => halfOf(noisyImage().webp().toBuffer()), "422 invalid file"],
  ["over 10 MB", async () => Buffer.concat([await makeJpeg(), Buffer.alloc(10 * 2 ** 20)]), "413 too_large"],
  [
    "over 50 megapixels",
    () => plainImage(8000, 6300).png({ compressionLevel: 3 }).toBuffer(),
    "413 too_large",
  ],
])("%s is refused and leaves nothing behind", async (_name, make, expected) => {
  const before = await countFiles();
  expect(await outcome(driver.post("/photos", photoForm(await make())))).toBe(expected);
  expect(await countFiles()).toBe(before);
});

test("a request that is no whole form with a file is refused", async () => {
  const cutShort = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const multipart = (type: string) =>
    outcome(driver.send("POST", "/photos", cutShort, { "content-type": type }));
  expect(await multipart("multipart/form-data; boundary=edge")).toBe("422 invalid file");
  expect(await multipart("multipart/form-data")).toBe("422 invalid file");
  expect(await outcome(driver.post("/photos", { file: "abc" }))).toBe("422 invalid file");
  expect(await outcome(driver.post("/photos", new FormData()))).toBe("422 invalid file");
  expect(await outcome(driver.post("/photos", photoForm(await makeJpeg(), { id: "../x" })))).toBe(
    "422 invalid id",
  );
});

test("an id is stored once, and can be neither overwritten nor taken over", async () => {
  const [id, before, stranger] = [randomUUID(), await countFiles(), await suite.server.dispatch.addDriver()];
  const upload = async (sender: TestDriver, width: number) =>
    sender.post("/photos", photoForm(await makeJpeg(width), { id }));
  for (const { body } of await atOnce(4, () => upload(driver, 64))) expect(body).toEqual({ remoteKey: id });
  expect((await upload(driver, 99)).body).toEqual({ remoteKey: id });
  expect(await outcome(upload(stranger, 99))).toBe("422 invalid id");
  expect((await served(`/photos/${id}`)).width).toBe(64);
  expect(await countFiles()).toBe(before + 2);
});

test("a report's photo is seen by its uploader, the dispatcher and the task's present driver", async () => {
  const { dispatch, driver: first, task } = await driverOnTask(suite.server);
  const [id] = (await first.reportUntil(task.id, "loaded")).photoIds;
  expect(await outcome(driver.get(`/photos/${id}`))).toBe("404 not_found");
  await dispatch.reassignTask(task.id, driver.id);
  const [own, dispatched] = [await first.get(`/photos/${id}`), await dispatch.get(`/dispatch/photos/${id}`)];
  expect(own.headers.get("content-type")).toBe("image/jpeg");
  expect(dispatched.body).toEqual(own.body);
  expect((await driver.get(`/photos/${id}`)).body).toEqual(own.body);
});

test("a driver who is not approved can store 20 photos, even sending more at once", async () => {
  const pending = await TestDriver.register(suite.server.url);
  const upload = async () => outcome(pending.post("/photos", photoForm(await makeJpeg())));
  const before = await countFiles();
  for (let count = 0; count < 13; count++) await upload();
  expect((await atOnce(10, upload)).filter((answer) => answer !== "200")).toEqual(
    Array(3).fill("403 photo_quota"),
  );
  expect(await countFiles()).toBe(before + 40);
  await suite.server.dispatch.setApproval(pending.id, "approved");
  expect(await upload()).toBe("200");
});

test("the dispatcher sends a photo in a message, and only its driver sees it", async () => {
  const { dispatch } = suite.server;
  const { remoteKey } = await succeeded(dispatch.post("/dispatch/photos", photoForm(await makeJpeg())));
  expect(await outcome(driver.get(`/photos/${remoteKey}`))).toBe("404 not_found");
  await succeeded(dispatch.post(`/dispatch/drivers/${driver.id}/messages`, { text: "", photoId: remoteKey }));
  expect((await served(`/photos/${remoteKey}`)).width).toBe(64);
  expect(await outcome((await dispatch.addDriver()).get(`/photos/${remoteKey}`))).toBe("404 not_found");
});
