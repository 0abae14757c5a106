import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { PHOTO_FOLDER } from "../../src/services/photo-files";
import type { TestServer } from "./server";

export const photoFolderOf = ({ options }: TestServer) => join(options.dataDir, PHOTO_FOLDER);

export const losePhotoFolder = (server: TestServer) =>
  rm(photoFolderOf(server), { recursive: true, force: true });

export async function countPhotoFiles(server: TestServer) {
  const entries = await readdir(server.options.dataDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && entry.parentPath.startsWith(photoFolderOf(server)))
    .length;
}

/** Noise does not compress, so any damage to its bytes shows. */
export const noisyImage = (width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: "grey", noise: { type: "gaussian" } } });
