import { refusalSchema } from "@haulpost/core";
import axios, { type AxiosAdapter, type AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { Refusal, Unreachable } from "../errors";
import type { Connection } from "./connection";
import type { Priority, Scheduler } from "./scheduler";

/**
 * Calls resolve only with an answer that fits `answer`, so a Wi-Fi portal's page is never a success.
 * They reject with `Refusal`, `Unreachable` or `SignedOut`.
 */
export interface Http {
  get<Answer>(url: string, answer: z.ZodType<Answer>, params?: object): Promise<Answer>;
  post<Answer>(url: string, data: unknown, answer: z.ZodType<Answer>): Promise<Answer>;
  /** For any other method or option. */
  request<Answer>(config: AxiosRequestConfig, answer: z.ZodType<Answer>): Promise<Answer>;
  /** The same, for requests that no driver is waiting for on screen. */
  at(priority: Priority): Http;
}

export interface Server {
  /** Without a trailing slash. */
  url: string;
  connection: Connection;
  adapter?: AxiosAdapter;
}

/** One sign-in's token. */
export interface AccessToken {
  /** Rejects with `Unreachable` while the vault cannot be read, and with `SignedOut` once the sign-in is over. */
  read(): Promise<string>;
  /** After the sign-in is over, this signs nobody out. */
  reportExpired(): void;
}

const TIMEOUT_MS = 15_000;

export function createHttp(server: Server, token?: AccessToken, scheduler?: Scheduler): Http {
  const { url: baseURL, connection, adapter } = server;
  const instance = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null, adapter });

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

  function noteAnswer(): void {
    connection.setOnline(true);
    scheduler?.noteReachable(true);
  }

  async function send<Answer>(config: AxiosRequestConfig, answer: z.ZodType<Answer>): Promise<Answer> {
    const response = await instance.request<unknown>(config).catch((error: unknown) => {
      throw axios.isAxiosError(error) ? unreachable(error) : error;
    });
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
    throw new Refusal(response.status, refusal.data);
  }

  function at(priority: Priority): Http {
    const request: Http["request"] = (config, answer) =>
      scheduler?.run(priority, () => send(config, answer)) ?? send(config, answer);
    return {
      at,
      request,
      get: (url, answer, params) => request({ url, params }, answer),
      post: (url, data, answer) => request({ method: "post", url, data }, answer),
    };
  }

  return at("screen");
}
