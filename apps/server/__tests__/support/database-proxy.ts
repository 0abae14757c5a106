import { once } from "node:events";
import { type AddressInfo, type Socket, connect, createServer } from "node:net";

/** Stands before the database. `goSilent` leaves the open connections open and unanswered; new ones work. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const pairs: Socket[][] = [];
  const proxy = createServer((near) => {
    const far = connect(Number(target.port), target.hostname);
    near.pipe(far).pipe(near);
    pairs.push([near, far].map((socket) => socket.on("error", () => {})));
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  const url = new URL(databaseUrl);
  url.port = String((proxy.address() as AddressInfo).port);
  return {
    url: url.href,
    goSilent: () => pairs.flat().forEach((socket) => socket.unpipe()),
    close() {
      proxy.close();
      for (const socket of pairs.flat()) socket.destroy();
    },
  };
}
