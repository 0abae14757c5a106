import { gzipSync } from "node:zlib";
import { AxiosError, type InternalAxiosRequestConfig } from "axios";
import type { Phone } from "./phone";

const TICK_MS = 100;
const ONE_WAY_TICKS = 3;
const HEADER_BYTES = 400;
const FORM_BYTES = 600;

/** Requests share this rate each way, on the phone's clock. A new connection first takes `handshakes` round trips. */
export function narrowLink({ network, clock }: Phone, kbits: number, handshakes = 1) {
  const forward = network.adapter;
  const [up, down] = [new Set<object>(), new Set<object>()];
  let pool = { idle: 0 };

  async function carry(config: InternalAxiosRequestConfig) {
    const ownPool = pool;
    async function pass(ticks: number) {
      for (; ticks > 0; ticks--) {
        await new Promise<void>((resolve) => clock.after(TICK_MS, resolve));
        if (config.signal?.aborted || ownPool !== pool) throw new AxiosError("Cut", AxiosError.ERR_NETWORK);
      }
    }
    async function send(direction: Set<object>, bytes: number, onProgress = () => {}) {
      for (direction.add(config); bytes > 0; onProgress()) {
        await pass(1);
        bytes -= (TICK_MS * kbits) / 8 / direction.size;
      }
      direction.delete(config);
      await pass(ONE_WAY_TICKS);
    }

    if (ownPool.idle > 0) ownPool.idle--;
    else await pass(handshakes * 2 * ONE_WAY_TICKS);
    const { data = "", onDownloadProgress } = config;
    const bodyBytes = data instanceof FormData ? FORM_BYTES + data.get("file").size : Buffer.byteLength(data);
    await send(up, HEADER_BYTES + bodyBytes);
    const response = await forward({ ...config, onDownloadProgress: undefined });
    await send(down, HEADER_BYTES / 4 + gzipSync(response.data).length, () => onDownloadProgress?.({}));
    ownPool.idle++;
    return response;
  }

  network.adapter = (config) => carry(config).finally(() => up.delete(config) || down.delete(config));
  return { cut: () => void (pool = { idle: 0 }) };
}
