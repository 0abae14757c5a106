// Turns axios's request into the bytes that a phone would send.
import { gzipSync } from "node:zlib";
import axios, { type InternalAxiosRequestConfig } from "axios";

const BOUNDARY = "5f0c1c0e-8d0b-4c63-9a57-3b1e6f1d2a44";

async function toMultipart(form: FormData): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (const [name, value] of form) {
    const isText = typeof value === "string";
    const bytes = isText ? Buffer.from(value) : Buffer.from(await value.arrayBuffer());
    const file = isText ? "" : `; filename="${value.name}"\r\nContent-Type: ${value.type}`;
    const head = `Content-Disposition: form-data; name="${name}"${file}\r\nContent-Length: ${bytes.length}`;
    parts.push(Buffer.from(`--${BOUNDARY}\r\n${head}\r\n\r\n`), bytes, Buffer.from("\r\n"));
  }
  return Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]);
}

/** As on Android: it asks for gzip, and compresses a text body that is marked so. */
export async function encodeRequest({
  method = "get",
  url,
  params,
  data,
  ...config
}: InternalAxiosRequestConfig) {
  const given = Object.entries(config.headers.toJSON()).map(([name, value]) => [
    name.toLowerCase(),
    String(value),
  ]);
  const headers: Record<string, string> = {
    "accept-encoding": "gzip",
    "user-agent": "okhttp/4.12.0",
    ...Object.fromEntries(given),
  };
  const isForm = data instanceof FormData;
  if (isForm) headers["content-type"] = `multipart/form-data; boundary=${BOUNDARY}`;
  if (data === undefined) delete headers["content-type"];
  const bytes = isForm ? await toMultipart(data) : Buffer.from(data ?? "");
  const body = typeof data === "string" && headers["content-encoding"] === "gzip" ? gzipSync(bytes) : bytes;
  return { method: method.toUpperCase(), path: params ? axios.getUri({ url, params }) : url!, headers, body };
}
