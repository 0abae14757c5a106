// Connections to the real HTTP server that stay in memory, so that a seed knows when all is quiet and replays alike.
import { Agent, type IncomingHttpHeaders, type Server, request } from "node:http";
import { Duplex } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { gunzipSync } from "node:zlib";
import type { Json } from "../../../../apps/server/__tests__/support";

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

export interface RawAnswer {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed JSON, or a Buffer for anything else. */
  body: Json;
  bytes: number;
}

class ConnectionEnd extends Duplex {
  readonly remoteAddress = "127.0.0.1";
  peer!: ConnectionEnd;

  constructor(private readonly onActivity: () => void) {
    super({ allowHalfOpen: false, read() {} });
  }

  private pass(chunk: Buffer | null) {
    this.onActivity();
    process.nextTick(() => this.peer.destroyed || this.peer.push(chunk));
  }

  override _write(chunk: Buffer, _: string, done: () => void) {
    this.pass(chunk);
    done();
  }

  override _final(done: () => void) {
    this.pass(null);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    if (!this.writableFinished) this.pass(null);
    done(error);
  }

  setTimeout = () => this;
  setNoDelay = () => this;
  setKeepAlive = () => this;
  ref = () => this;
  unref = () => this;
}

function toAnswer(status: number, headers: IncomingHttpHeaders, sent: Buffer): RawAnswer {
  const bytes = headers["content-encoding"] === "gzip" ? gunzipSync(sent) : sent;
  const body = headers["content-type"]?.includes("json") ? JSON.parse(String(bytes)) : bytes;
  return { status, headers, body, bytes: sent.length };
}

export class Connections {
  /** Whatever else the server still owes an answer to. */
  readonly waiting = new Set<object>();
  private readonly open = new Set<Duplex>();
  private readonly agent = Object.assign(new Agent({ keepAlive: true }), {
    createConnection: () => this.connect(),
  });
  private lastJob: Promise<unknown> = Promise.resolve();
  private quietTurns = 0;

  constructor(private readonly httpServer: () => Server) {}

  connect(): Duplex {
    const noteActivity = () => void (this.quietTurns = 0);
    const [near, far] = [new ConnectionEnd(noteActivity), new ConnectionEnd(noteActivity)];
    [near.peer, far.peer] = [far, near];
    this.open.add(near.once("close", () => this.open.delete(near)));
    this.httpServer().emit("connection", far);
    return near;
  }

  closeAll() {
    for (const connection of this.open) connection.destroy();
  }

  /** Jobs run one at a time, in the order they were given. */
  inOrder<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastJob.then(() => setImmediate()).then(job);
    this.waiting.add(result);
    this.lastJob = Promise.allSettled([result]).then(() => this.waiting.delete(result));
    return result;
  }

  private start({ method, path, headers, body }: RawRequest) {
    const length = method === "GET" ? {} : { "content-length": body.length };
    return request({ agent: this.agent, method, path, headers: { ...headers, ...length } });
  }

  send = (sent: RawRequest) =>
    this.inOrder(
      () =>
        new Promise<RawAnswer>((resolve, reject) => {
          const chunks: Buffer[] = [];
          const call = this.start(sent).on("error", reject);
          call.end(sent.body).on("response", (answer) => {
            answer.on("data", (chunk) => chunks.push(chunk));
            answer.on("end", () =>
              resolve(toAnswer(answer.statusCode!, answer.headers, Buffer.concat(chunks))),
            );
          });
        }),
    );

  /** The connection breaks after this many bytes of the body. */
  sendPart = (sent: RawRequest, bytes: number) =>
    this.inOrder(async () => {
      const call = this.start(sent);
      const closed = new Promise((resolve) => call.on("error", resolve).on("close", resolve));
      call.write(sent.body.subarray(0, bytes));
      await this.bytesHaveArrived();
      call.destroy();
      await closed;
      await this.bytesHaveArrived();
    });

  private async bytesHaveArrived() {
    for (let turns = 0; turns < 3; turns++) await setImmediate();
  }

  /** Resolves once nothing more can happen without the clock moving. */
  settle = async () => {
    for (this.quietTurns = 0; this.quietTurns++ < 2; await setImmediate()) {
      if (this.waiting.size === 0) continue;
      await this.lastJob;
      this.quietTurns = 0;
    }
    if (this.waiting.size > 0) await this.settle();
  };
}
