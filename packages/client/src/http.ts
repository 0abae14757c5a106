import { refusalSchema } from "@haulpost/core";
import axios, { type AxiosAdapter, type AxiosRequestConfig } from "axios";
import type { z } from "zod";
import type { Connection } from "./connection";
import { Refusal, Unreachable } from "./errors";

/** One session's token. Reporting it expired after that session is over signs nobody out. */
export interface Pass {
  token: string;
  reportExpired(): void;
}

declare module "axios" {
  interface AxiosRequestConfig {
    /** The session that the request went out under. */
    pass?: Pass;
  }
}

/**
 * Calls resolve only with an answer that fits `answer`, so a Wi-Fi portal's page is never a success.
 * They reject with `Refusal`, `Unreachable` or `SignedOut`.
 */
export interface Http {
  get<Answer>(url: string, answer: z.ZodType<Answer>, params?: object): Promise<Answer>;
  post<Answer>(url: string, data: unknown, answer: z.ZodType<Answer>): Promise<Answer>;
  /** For any other method or option. */
  request<Answer>(config: AxiosRequestConfig, answer: z.ZodType<Answer>): Promise<Answer>;
}

export interface HttpOptions {
  serverUrl: string;
  connection: Connection;
  adapter?: AxiosAdapter;
}

const TIMEOUT_MS = 15_000;

export function createHttp(
  { serverUrl, connection, adapter }: HttpOptions,
  getPass?: () => Promise<Pass>,
): Http {
  const instance = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null, adapter });

  if (getPass) {
    instance.interceptors.request.use(async (config) => {
      config.pass = await getPass();
      config.headers.setAuthorization(`Bearer ${config.pass.token}`);
      return config;
    });
  }

  function unreachable(cause: unknown): Unreachable {
    connection.setOnline(false);
    return new Unreachable(cause);
  }

  async function request<Answer>(config: AxiosRequestConfig, answer: z.ZodType<Answer>): Promise<Answer> {
    const response = await instance.request<unknown>(config).catch((error: unknown) => {
      throw axios.isAxiosError(error) ? unreachable(error) : error;
    });
    if (response.status >= 200 && response.status < 300) {
      const accepted = answer.safeParse(response.data);
      if (!accepted.success) throw unreachable(accepted.error);
      connection.setOnline(true);
      return accepted.data;
    }
    const refusal = refusalSchema.safeParse(response.data);
    if (!refusal.success || response.status < 400) throw unreachable(response.status);
    connection.setOnline(true);
    if (response.status === 401) response.config.pass?.reportExpired();
    throw new Refusal(response.status, refusal.data);
  }

  return {
    request,
    get: (url, answer, params) => request({ url, params }, answer),
    post: (url, data, answer) => request({ method: "post", url, data }, answer),
  };
}
