import { LIMITS } from "@haulpost/core";
import { TestDriver, TestSocket } from "./support";
import { MINUTE_MS, atOnce, outcome, serverForSuite } from "./support/suite";

const suite = serverForSuite();
const twoDrivers = () => atOnce(2, () => suite.server.dispatch.addDriver());

test("a driver's requests are bounded on all their phones together, but not their check-ins or a colleague's requests", async () => {
  const [driver, colleague] = await twoDrivers();
  const tablet = await TestDriver.signIn(suite.server.url, driver.login);
  for (let sent = 0; sent < LIMITS.requestsPerMinute; sent += 20)
    expect(await atOnce(20, () => outcome(driver.get("/me")))).toEqual(Array(20).fill("200"));

  const refused = await tablet.get("/incidents");
  expect(await outcome(refused)).toBe("429 rate_limited");
  expect(await outcome(driver.post("/check-in", {}))).toBe("200");
  expect(await outcome(colleague.get("/me"))).toBe("200");
  suite.clock.advance(Number(refused.headers.get("retry-after")) * 1000);
  expect(await outcome(tablet.get("/me"))).toBe("200");
});

test("one socket too many closes the driver's oldest", async () => {
  const [driver, colleague] = await twoDrivers();
  const sockets = [await TestSocket.open(driver), await TestSocket.open(colleague)];
  for (let count = 0; count < LIMITS.socketsPerDriver; count++) sockets.push(await TestSocket.open(driver));
  expect(await sockets[0].closed).toBe(1013);
  for (const socket of sockets.slice(1)) expect(await socket.ping()).toEqual({ type: "pong" });
});

test("frames without end close the socket, and a new one is no way round", async () => {
  const [driver, colleague] = await twoDrivers();
  const [flooding, quiet] = await Promise.all([driver, colleague].map((each) => TestSocket.open(each)));
  for (let count = 0; count < LIMITS.requestsPerMinute; count++) flooding.raw.send('{"type":"ping"}');
  expect(await flooding.closed).toBe(1013);
  expect(await new TestSocket(driver.url, driver.token).closed).toBe(1013);
  expect(await quiet.ping()).toEqual({ type: "pong" });

  suite.clock.advance(MINUTE_MS);
  expect(await (await TestSocket.open(driver)).ping()).toEqual({ type: "pong" });
});
