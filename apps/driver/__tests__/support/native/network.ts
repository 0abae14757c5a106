// The native half of React Native's networking. Its own XMLHttpRequest and FormData run above this,
// so axios and a photo's `{uri, name, type}` part take the path they take on a phone.
import { EventEmitter } from "node:events";
import { openAsBlob } from "node:fs";
import { WebSocket } from "ws";
import type { Phone } from "../phone";
import { pathOf } from "./photos";

const NodeFormData = FormData;

async function multipartOf(parts) {
  const form = new NodeFormData();
  for (const { fieldName, string, uri, name, type } of parts) {
    if (uri === undefined) form.append(fieldName, string);
    else form.append(fieldName, await openAsBlob(pathOf(uri), { type }), name);
  }
  return form;
}

function fakeNetworking(phone: Phone, killed: AbortSignal) {
  const events = new EventEmitter().setMaxListeners(0);
  const emit = (event: string, ...args) => killed.aborted || events.emit(event, args);
  let lastId = 0;

  async function exchange(id: number, method: string, url: string, givenHeaders, data, isIncremental) {
    phone.contacted.add(new URL(url).origin);
    const headers = new Headers(givenHeaders);
    const isMultipart = Boolean(data?.getParts);
    // Android takes a multipart body's type from this header, and fails on any other than multipart.
    if (isMultipart && !(headers.get("content-type") ?? "multipart/").startsWith("multipart/"))
      throw new Error("multipart != " + headers.get("content-type"));
    if (isMultipart) headers.delete("content-type");
    const body = isMultipart ? await multipartOf(data.getParts()) : data;
    if (!phone.isConnected) throw new Error("Unable to resolve host");
    if (phone.isLinkStalled && !url.endsWith("/auth/login")) await new Promise(() => {});
    const response = await fetch(url, { method, headers, body, signal: killed });
    const answer = await response.text();
    emit("didReceiveNetworkResponse", id, response.status, Object.fromEntries(response.headers), url);
    if (!isIncremental) return emit("didReceiveNetworkData", id, answer);
    // Android gives no counts for an answer that was compressed.
    for (const part of answer.match(/.{1,1000}/gsu) ?? [])
      emit("didReceiveNetworkIncrementalData", id, part, -1, -1);
  }

  return {
    addListener(event, listener) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
    sendRequest(method, _name, url, headers, data, _type, isIncremental, _timeout, onCreated) {
      const id = ++lastId;
      onCreated(id);
      void exchange(id, method, url, headers, data, isIncremental).then(
        () => emit("didCompleteNetworkResponse", id, null, false),
        (error) => emit("didCompleteNetworkResponse", id, error.message, false),
      );
    },
    abortRequest() {},
  };
}

export const networkModules = (phone: Phone, killed: AbortSignal) => ({
  "react-native/Libraries/Network/RCTNetworking": {
    __esModule: true,
    default: fakeNetworking(phone, killed),
  },
});

export const socketClassFor = (phone: Phone, killed: AbortSignal) =>
  class extends WebSocket {
    constructor(url: string) {
      super(url);
      phone.contacted.add(new URL(url.replace(/^ws/, "http")).origin);
      const dropIfOffline = () => phone.isConnected || this.terminate();
      const vanish = () =>
        this.removeAllListeners()
          .on("error", () => {})
          .terminate();
      phone.events.on("network", dropIfOffline);
      killed.addEventListener("abort", vanish);
      this.on("error", () => {}).on("close", () => {
        phone.events.off("network", dropIfOffline);
        killed.removeEventListener("abort", vanish);
      });
      dropIfOffline();
    }

    emit(event, ...values) {
      return phone.isLinkStalled || super.emit(event, ...values);
    }
  };
