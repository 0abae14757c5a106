import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { serverForSuite } from "../apps/server/__tests__/support/suite";

const suite = serverForSuite();

async function uploadAndFetch(name: string): Promise<Buffer> {
  const driver = await suite.server.dispatch.addDriver();
  const id = await driver.uploadPhoto(await readFile(join(process.env.HAULPOST_TEST_DATA!, "photos", name)));
  return (await driver.get(`/photos/${id}`)).body;
}

/** From 0 for the same picture to 255. */
async function difference(...images: [Buffer, Buffer]): Promise<number> {
  const [a, b] = await Promise.all(
    images.map((image) => sharp(image).resize(8, 8).greyscale().raw().toBuffer()),
  );
  return a.reduce((sum, shade, index) => sum + Math.abs(shade - b[index]), 0) / a.length;
}

test.each([
  ["Landscape_3.jpg", "Landscape_1.jpg", 1600, 1067],
  ["Landscape_6.jpg", "Landscape_1.jpg", 1600, 1067],
  ["Portrait_6.jpg", "Portrait_8.jpg", 1067, 1600],
])("%s is served the same way up as %s, at %d × %d, without EXIF", async (name, sameScene, width, height) => {
  const served = await uploadAndFetch(name);
  const metadata = await sharp(served).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([width, height, undefined]);
  expect(await difference(served, await uploadAndFetch(sameScene))).toBeLessThan(5);
});
