import { join } from "node:path";
import sharp from "sharp";
import type { TestDispatcher } from "../apps/server/__tests__/support/dispatcher";
import { expect, test } from "./support/fixtures";
import {
  FIVE_STOPS,
  expectWholeTaskInFeed,
  markOf,
  openTask,
  report,
  reportsInFeed,
  wholeTask,
} from "./support/reporting";

const photoFile = (name: string) => join(process.env.HAULPOST_TEST_DATA ?? "", "photos", `${name}.jpg`);

async function receivedPhotos(dispatch: TestDispatcher): Promise<Buffer[]> {
  const ids: string[] = (await reportsInFeed(dispatch)).flatMap(({ photoIds }) => photoIds);
  return Promise.all(ids.map(async (id) => (await dispatch.get(`/dispatch/photos/${id}`)).body));
}

async function sizeOf(photo: Buffer): Promise<string> {
  const { width, height } = await sharp(photo).metadata();
  return `${width} x ${height}`;
}

/** The mean difference of two pictures' shades, from 0 to 255. The first is turned as its EXIF says. */
async function unlikeness(original: string, received: Buffer): Promise<number> {
  const shades = (image: sharp.Sharp) => image.resize(16, 16, { fit: "fill" }).greyscale().raw().toBuffer();
  const [a, b] = await Promise.all([shades(sharp(original).autoOrient()), shades(sharp(received))]);
  return a.reduce((sum, shade, index) => sum + Math.abs(shade - (b[index] ?? 0)), 0) / a.length;
}

test("a whole task's real photos arrive upright, with a long edge of 1,600 px", async ({
  page,
  dispatch,
}) => {
  const files = ["Portrait_6", "Portrait_8", "Landscape_1", "Landscape_3", "Landscape_6"].map(photoFile);
  const startedAt = Date.now();
  await openTask(page, dispatch, { task: FIVE_STOPS });
  for (const planned of wholeTask(files)) await report(page, planned);
  await expectWholeTaskInFeed(dispatch, startedAt, Date.now());

  const photos = await receivedPhotos(dispatch);
  expect(await Promise.all(photos.map(sizeOf))).toEqual([
    ...Array(2).fill("1067 x 1600"),
    ...Array(3).fill("1600 x 1067"),
  ]);
  for (const [index, file] of files.entries())
    expect(await unlikeness(file, photos[index]!), file).toBeLessThan(5);
});

test("a small photo is never enlarged", async ({ page, dispatch }, testInfo) => {
  const small = testInfo.outputPath("small.jpg");
  await sharp(photoFile("Landscape_1")).resize(600).toFile(small);
  await openTask(page, dispatch, { at: "arrived_at_loading" });
  await report(page, {
    label: "Loaded",
    typed: { Weight: "20000", "Waybill number": "AB-12/7" },
    photos: [small],
  });
  await expect(markOf(page, "loaded")).toHaveText("Sent");

  expect(await Promise.all((await receivedPhotos(dispatch)).map(sizeOf))).toEqual(["600 x 400"]);
});
