import { LONGEST_RETRY_DELAY_MS, refusalSchema, retryDelayMs } from "@haulpost/core";
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";
import type { Clock } from "../device";
import { Refusal, Unreachable } from "../errors";
import type { Connection } from "./connection";
import type { LinkMeter } from "./meter";
import type { Priority, Scheduler } from "./scheduler";

export interface RequestConfig extends AxiosRequestConfig {
  /** The size of a photo's piece. Such a request can be cut on a link that works, so it never means offline. */
  uploadBytes?: number;
}

/**
 * Calls resolve only with an answer that fits `answer`, so a Wi-Fi portal's page is never a success.
 * They reject with `Refusal`, `Unreachable` or `SignedOut`.
 */
export interface Http {
  get<Answer>(url: string, answer: z.ZodType<Answer>, params?: object): Promise<Answer>;
  post<Answer>(url: string, data: unknown, answer: z.ZodType<Answer>): Promise<Answer>;
  /** For any other method or option. */
  request<Answer>(config: RequestConfig, answer: z.ZodType<Answer>): Promise<Answer>;
  /** The same, for requests that no driver is waiting for on screen. */
  at(priority: Priority): Http;
  /** Fails the requests that are under way, since they may hang on a network that is gone. */
  abandonRequests(): void;
  /** Resolves once the requests that are under way at this moment have ended. */
  whenRequestsEnd(): Promise<unknown>;
}

export interface Server {
  /** Without a trailing slash. */
  url: string;
  connection: Connection;
  clock: Clock;
  adapter?: AxiosAdapter;
}

/** One sign-in's token. */
export interface AccessToken {
  /** Rejects with `Unreachable` while the vault cannot be read, and with `SignedOut` once the sign-in is over. */
  read(): Promise<string>;
  /** After the sign-in is over, this signs nobody out. */
  reportExpired(): void;
}

const SILENCE_MS = 15_000;
/** Nothing shows how far a body has got, so it may take this many times as long as the meter expects. */
const SLOWER_THAN_EXPECTED = 3;
/** Android's own timeout covers the whole call, and works with timers paused. */
const LONGEST_REQUEST_MS = 10 * 60_000;
export const HEADER_BYTES = 400;
/** Roughly what gzip leaves of an answer. */
const COMPRESSED_SHARE = 0.25;

export const jsonBytes = (value: unknown): number => new TextEncoder().encode(JSON.stringify(value)).length;

function retryAfterMs({ status, headers }: AxiosResponse): number | null {
  if (status !== 429) return null;
  return Math.min(Number(headers["retry-after"]) * 1000 || retryDelayMs(1), LONGEST_RETRY_DELAY_MS);
}

export function createHttp(
  server: Server,
  token?: AccessToken,
  { scheduler, meter }: { scheduler?: Scheduler; meter?: LinkMeter } = {},
): Http {
  const { url: baseURL, connection, clock, adapter } = server;
  const instance = axios.create({ baseURL, timeout: LONGEST_REQUEST_MS, validateStatus: null, adapter });
  // A truck sends these headers 120 times an hour.
  instance.defaults.headers.common.Accept = false;
  const underWay = new Map<AbortController, Promise<unknown>>();

  if (token) {
    instance.interceptors.request.use(async (config) => {
      config.headers.setAuthorization(`Bearer ${await token.read()}`);
      return config;
    });
  }

  function unreachable(cause: unknown): Unreachable {
    connection.setOnline(false);
    return new Unreachable(cause);
  }

  async function exchange(config: RequestConfig): Promise<AxiosResponse<unknown>> {
    const startedAt = clock.now();
    const sentBytes = HEADER_BYTES + (config.uploadBytes ?? jsonBytes(config.data ?? ""));
    const abort = new AbortController();
    const giveUp = (): void => abort.abort();
    if (config.signal?.aborted) giveUp();
    config.signal?.addEventListener?.("abort", giveUp);
    const patienceMs = Math.max(SILENCE_MS, SLOWER_THAN_EXPECTED * (meter?.expectedMs(sentBytes) ?? 0));
    let cancelTimer = clock.after(patienceMs, giveUp);
    // An answer that is still arriving is slow, not lost.
    function onDownloadProgress(): void {
      cancelTimer();
      if (underWay.has(abort)) cancelTimer = clock.after(SILENCE_MS, giveUp);
    }
    const call = instance.request<unknown>({ ...config, signal: abort.signal, onDownloadProgress });
    underWay.set(abort, call);
    meter?.noteSent(sentBytes);
    try {
      const response = await call;
      const answerBytes = JSON.stringify(response.data ?? "").length * COMPRESSED_SHARE;
      meter?.noteAnswered(sentBytes + answerBytes, clock.now() - startedAt);
      return response;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (config.signal?.aborted) throw new Unreachable(error);
      meter?.noteCut(sentBytes, clock.now() - startedAt);
      throw config.uploadBytes === undefined ? unreachable(error) : new Unreachable(error);
    } finally {
      cancelTimer();
      underWay.delete(abort);
      config.signal?.removeEventListener?.("abort", giveUp);
    }
  }

  function noteAnswer(): void {
    connection.setOnline(true);
    scheduler?.noteReachable(true);
  }

  function read<Answer>(response: AxiosResponse<unknown>, answer: z.ZodType<Answer>): Answer {
    if (response.status >= 200 && response.status < 300) {
      const accepted = answer.safeParse(response.data);
      if (!accepted.success) throw unreachable(accepted.error);
      noteAnswer();
      return accepted.data;
    }
    const refusal = refusalSchema.safeParse(response.data);
    if (!refusal.success || response.status < 400) throw unreachable(response.status);
    if (response.status === 401) token?.reportExpired();
    noteAnswer();
    throw new Refusal(response.status, refusal.data, retryAfterMs(response));
  }

  function at(priority: Priority): Http {
    const request: Http["request"] = (config, answer) => {
      const send = async (): Promise<z.infer<typeof answer>> => read(await exchange(config), answer);
      return scheduler?.run(priority, send) ?? send();
    };
    return {
      at,
      request,
      get: (url, answer, params) => request({ url, params }, answer),
      post: (url, data, answer) => request({ method: "post", url, data }, answer),
      abandonRequests: () => underWay.forEach((_call, abort) => abort.abort()),
      whenRequestsEnd: () => Promise.allSettled([...underWay.values()]),
    };
  }

  return at("screen");
}
