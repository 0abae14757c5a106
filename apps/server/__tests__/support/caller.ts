/** Parsed JSON, which tests read freely. */
export type Json = ReturnType<typeof JSON.parse>;

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for anything else. */
  body: Json;
}

/** Calls a server over real HTTP with one token. A refusal is an answer, not a throw. */
export class Caller {
  constructor(
    readonly url: string,
    readonly token: string | null = null,
  ) {}

  /** FormData goes as multipart, a string as JSON text already written, and anything else as JSON. */
  async send(method: string, path: string, body?: unknown, extraHeaders: object = {}): Promise<Answer> {
    const headers = new Headers({ ...extraHeaders });
    if (this.token !== null) headers.set("authorization", `Bearer ${this.token}`);
    const isForm = body instanceof FormData;
    if (body !== undefined && !isForm && !headers.has("content-type"))
      headers.set("content-type", "application/json");
    const payload = isForm || typeof body === "string" ? body : JSON.stringify(body);
    const response = await fetch(this.url + path, { method, headers, body: payload });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(String(bytes)) : bytes,
    };
  }

  get = (path: string) => this.send("GET", path);
  post = (path: string, body?: unknown) => this.send("POST", path, body);
  put = (path: string, body?: unknown) => this.send("PUT", path, body);
  delete = (path: string) => this.send("DELETE", path);
}

/** The body of an answer that has to be a success. */
export async function succeeded(call: Promise<Answer>): Promise<Json> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected a success, got ${status} ${JSON.stringify(body)}`);
  return body;
}
