// The camera, the image manipulator and the file system, on real files.
import { randomUUID } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  unlinkSync,
  writeFileSync,
} from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { createElement } from "react";
import { Platform } from "react-native";
import sharp from "sharp";
import { makeJpeg } from "../../../../server/__tests__/support/samples";
import type { Phone } from "../phone";

const SCHEME = "file://";
export const pathOf = (uri: string) => uri.slice(SCHEME.length);

class Entry {
  path: string;
  constructor(parent: string | Entry, ...names: string[]) {
    this.path = join(typeof parent === "string" ? pathOf(parent) : parent.path, ...names);
  }
  get uri() {
    return SCHEME + this.path;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return existsSync(this.path);
  }
}

class File extends Entry {
  get size() {
    return this.exists ? statSync(this.path).size : 0;
  }
  bytes = async () => new Uint8Array(await readFile(this.path));
  write = (bytes: Uint8Array) => writeFile(this.path, bytes);
  delete = () => unlinkSync(this.path);
  move = async (destination: File) => renameSync(this.path, destination.path);
}

class Directory extends Entry {
  create = ({ idempotent = false } = {}) => void mkdirSync(this.path, { recursive: idempotent });
  delete = () => rmSync(this.path, { recursive: true });
  list = () => readdirSync(this.path).map((name) => new File(this, name));
}

export function photoModules(phone: Phone) {
  function cached(bytes: Buffer) {
    const path = join(phone.cache, `${randomUUID()}.jpg`);
    writeFileSync(path, bytes);
    return SCHEME + path;
  }

  const resultOf = (uris: string[]) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
  const shoot = async () => cached(await makeJpeg(2400, 3200));

  async function render(uri: string, { maxWidth, maxHeight }) {
    const { data, info } = await sharp(pathOf(uri))
      .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    return {
      async saveAsync({ format }) {
        if (phone.filesIn(phone.documents).length >= phone.roomForPhotos) throw new Error("ENOSPC");
        const uri = cached(await sharp(data).toFormat(format, { effort: 0 }).toBuffer());
        return { uri, width: info.width, height: info.height };
      },
      release() {},
    };
  }

  // Android keeps this in the module, and clears it only when a launch settles.
  let isPickerOpen = false;
  async function launch(count: number) {
    if (isPickerOpen) return { canceled: true, assets: null };
    const uris = await Promise.all(Array.from({ length: count }, shoot));
    if (!phone.losesActivityInCamera) return resultOf(uris);
    phone.losesActivityInCamera = false;
    isPickerOpen = true;
    phone.heldShot = uris;
    return new Promise(() => {});
  }

  /** Android clears nothing without an activity. */
  const clearImages = (cache: Set<string>) => async () => {
    if (Platform.OS === "android" && !phone.hasActivity) return false;
    cache.clear();
    return true;
  };
  function Image(props) {
    if (props.source) Object.values(phone.imageCaches).forEach((cache) => cache.add(props.source.uri));
    return createElement("ExpoImage", props);
  }
  Image.clearDiskCache = clearImages(phone.imageCaches.disk);
  Image.clearMemoryCache = clearImages(phone.imageCaches.memory);

  return {
    "expo-image": { Image },
    "expo-file-system": {
      File,
      Directory,
      Paths: {
        document: new Directory(SCHEME + phone.documents),
        cache: new Directory(SCHEME + phone.cache),
      },
    },
    "expo-image-manipulator": {
      SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
      ImageManipulator: {
        manipulate: (uri, bounds) => ({ renderAsync: () => render(uri, bounds), release() {} }),
      },
    },
    "expo-image-picker": {
      async requestCameraPermissionsAsync() {
        if (phone.isCameraPromptBroken) throw new Error("The current activity is no longer available");
        return { granted: phone.isCameraAllowed };
      },
      launchImageLibraryAsync: ({ allowsMultipleSelection, selectionLimit }) =>
        launch(allowsMultipleSelection ? Math.min(phone.photosToPick, selectionLimit || Infinity) : 1),
      async launchCameraAsync() {
        if (phone.isCameraAllowed && !phone.lacksStoragePermission) return launch(1);
        throw Object.assign(new Error("User rejected permissions"), {
          code: "ERR_USER_REJECTED_PERMISSIONS",
        });
      },
      /** The module that launched the camera never hears of the shot. Only a new process does. */
      async getPendingResultAsync() {
        if (isPickerOpen) return null;
        const uris = phone.heldShot;
        phone.heldShot = null;
        return uris && resultOf(uris);
      },
    },
  };
}
