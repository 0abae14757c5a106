import { setImmediate } from "node:timers/promises";
import { unpackPings } from "@haulpost/core";
import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import type { Clock } from "../../src";

export interface SeenRequest {
  /** Like "POST /pings". */
  route: string;
  /** Parsed JSON, or the FormData of an upload. */
  body: ReturnType<typeof JSON.parse>;
}

/**
 * - `lost_request` never reaches the server, and `lost_reply` does.
 * - `hang` reaches nothing and ends when the client gives it up.
 * - `portal` is a Wi-Fi sign-in page with status 200.
 * - `status` is answered in the server's place.
 * - `replyAfter` holds the server's real answer back.
 */
export type Fault =
  | "lost_request"
  | "lost_reply"
  | "hang"
  | "portal"
  | { status: number; body: unknown; headers?: Record<string, string> }
  | { replyAfter: Promise<unknown> };

const realAdapter = axios.getAdapter("http");
const PORTAL = { status: 200, body: "<html><body>Welcome to Hotel Wi-Fi</body></html>" };

/** The way from one phone to the real server, with whatever faults a test puts on it. */
export class FaultyNetwork {
  readonly requests: SeenRequest[] = [];
  /** Those that the server is working on. */
  readonly inFlight = new Set<Promise<unknown>>();
  fault: (request: SeenRequest) => Fault | null = () => null;

  constructor(private readonly clock: Clock) {}

  failAll(fault: Fault) {
    this.fault = () => fault;
  }

  /** Adds to the faults already set. */
  fail(route: string, fault: Fault, times = Infinity) {
    const others = this.fault;
    this.fault = (request) => (request.route === route && times-- > 0 ? fault : others(request));
  }

  heal() {
    this.fault = () => null;
  }

  routes = () => this.requests.map(({ route }) => route);
  sentTo = (route: string) =>
    this.requests.filter((request) => request.route === route).map(({ body }) => body);

  /** The pings of each request that carried any, a check-in included. */
  sentPings = () =>
    this.requests
      .flatMap(({ body }) => body?.pings ?? (body?.packed ? [body] : []))
      .map(({ packed }) => unpackPings(packed)!);

  private async forward(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const call = setImmediate().then(() =>
      realAdapter({ ...config, proxy: false, maxRedirects: 0, timeout: 0 }),
    );
    this.inFlight.add(call);
    return { ...(await call.finally(() => this.inFlight.delete(call))), config };
  }

  adapter: AxiosAdapter = async (config) => {
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route: `${config.method?.toUpperCase()} ${config.url}`, body };
    this.requests.push(request);
    const chosen = this.fault(request);
    const fault = chosen === "portal" ? PORTAL : chosen;

    if (fault === null) return this.forward(config);
    if (typeof fault === "string") {
      if (fault === "lost_reply") await this.forward(config);
      if (fault === "hang")
        await new Promise((resolve) => config.signal?.addEventListener?.("abort", resolve));
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    if ("status" in fault)
      return { status: fault.status, statusText: "", headers: fault.headers ?? {}, data: fault.body, config };
    const response = await this.forward(config);
    await fault.replyAfter;
    return response;
  };
}

/** An answer shaped like the server's own refusals. */
export const refusal = (status: number, code: string, field?: string): Fault => ({
  status,
  body: { code, message: `Refused: ${code}`, field },
});
