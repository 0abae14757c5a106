import type { KeyValueStore, PhotoFiles, TokenVault } from "../../src";

const MB = 1024 * 1024;

/** AsyncStorage with Android's default caps: 6 MB in all, and a value over 2 MB is written but never read back. */
export class CappedStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Refuses every write that needs more room. Removing still works. */
  isFull = false;
  /** Says which keys cannot be read. Listing the keys asks about "*". */
  failsToRead: (key: string) => boolean = () => false;
  bytes = 0;

  private sizeOf(key: string, value = this.values.get(key)) {
    return value === undefined ? 0 : Buffer.byteLength(key + value);
  }

  async getItem(key: string) {
    if (this.failsToRead(key) || this.sizeOf(key) > 2 * MB) throw new Error(`Cannot read ${key}`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    const growth = this.sizeOf(key, value) - this.sizeOf(key);
    if (growth > 0 && (this.isFull || this.bytes + growth > 6 * MB))
      throw new Error("Database or disk is full");
    this.bytes += growth;
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.bytes -= this.sizeOf(key);
    this.values.delete(key);
  }

  /** Reversed, because neither platform promises an order. */
  async getAllKeys() {
    if (this.failsToRead("*")) throw new Error("Cannot list the keys");
    return [...this.values.keys()].reverse();
  }

  keysWith = (part: string) => [...this.values.keys()].filter((key) => key.includes(part)).sort();
}

export class FakeVault implements TokenVault {
  token: string | null = null;
  isLocked = false;

  async read() {
    if (this.isLocked) throw new Error("The keychain is locked");
    return this.token;
  }

  async write(token: string) {
    this.token = token;
  }

  async clear() {
    this.token = null;
  }
}

export class FakePhotoFiles implements PhotoFiles {
  readonly files = new Map<string, Uint8Array>();

  async sizeOf(id: string) {
    return this.files.get(id)?.length ?? 0;
  }

  async listIds() {
    return [...this.files.keys()];
  }

  async remove(id: string) {
    this.files.delete(id);
  }

  async withPiece(form: FormData, { id, start, end }, send) {
    const bytes = this.files.get(id);
    if (!bytes) throw new Error(`No file for photo ${id}`);
    form.append(
      "file",
      new Blob([new Uint8Array(bytes.subarray(start, end))], { type: "application/octet-stream" }),
      "photo",
    );
    return send();
  }
}
