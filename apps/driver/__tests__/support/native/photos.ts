// The camera, the image manipulator and the file system, on real files.
import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, renameSync, unlinkSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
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
  delete = () => unlinkSync(this.path);
  move = async (destination: File) => renameSync(this.path, destination.path);
}

class Directory extends Entry {
  create = ({ idempotent = false } = {}) => void mkdirSync(this.path, { recursive: idempotent });
  list = () => readdirSync(this.path).map((name) => new File(this, name));
}

export function photoModules(phone: Phone) {
  function cached(bytes: Buffer) {
    const path = join(phone.cache, `${randomUUID()}.jpg`);
    writeFileSync(path, bytes);
    return SCHEME + path;
  }

  const resultOf = (uri: string) => ({ canceled: false, assets: [{ uri }] });
  const shoot = async () => cached(await makeJpeg(2400, 3200));

  async function render(uri: string, { maxWidth, maxHeight }) {
    const { data, info } = await sharp(pathOf(uri))
      .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    return {
      saveAsync: async () => ({ uri: cached(data), width: info.width, height: info.height }),
      release() {},
    };
  }

  return {
    "expo-file-system": { File, Directory, Paths: { document: new Directory(SCHEME + phone.documents) } },
    "expo-image-manipulator": {
      SaveFormat: { JPEG: "jpeg" },
      ImageManipulator: {
        manipulate: (uri, bounds) => ({ renderAsync: () => render(uri, bounds), release() {} }),
      },
    },
    "expo-image-picker": {
      async requestCameraPermissionsAsync() {
        if (phone.isCameraPromptBroken) throw new Error("The current activity is no longer available");
        return { granted: phone.isCameraAllowed };
      },
      launchImageLibraryAsync: async () => resultOf(await shoot()),
      async launchCameraAsync() {
        if (!phone.isCameraAllowed) throw new Error("User rejected permissions");
        if (!phone.losesActivityInCamera) return resultOf(await shoot());
        phone.heldShot = await shoot();
        return new Promise(() => {});
      },
      async getPendingResultAsync() {
        const uri = phone.heldShot;
        phone.heldShot = null;
        return uri && resultOf(uri);
      },
    },
  };
}
