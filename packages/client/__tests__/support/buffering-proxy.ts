import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import type { ManualClock } from "./clock";

/**
 * A slow link in front of a proxy that passes on only whole requests, as nginx does.
 * Bytes take their time on the phone's clock, with its timers paused.
 */
export async function startBufferingProxy(serverUrl: string, clock: ManualClock) {
  const link = { bytesPerMs: 5, roundTripMs: 600, cutEveryBytes: Infinity, sentBytes: 0 };
  const proxy = createServer(async (request, response) => {
    const body = await buffer(request);
    const untilCut = link.cutEveryBytes - (link.sentBytes % link.cutEveryBytes);
    const bytes = Math.min(request.rawHeaders.join(": ").length + body.length, untilCut);
    link.sentBytes += bytes;
    clock.sleep(Math.round(link.roundTripMs + bytes / link.bytesPerMs));
    if (bytes === untilCut) return void response.destroy();
    const { method, headers, url } = request;
    forward(serverUrl + url, { method, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    )
      .on("error", () => response.destroy())
      .end(body);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    link,
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
