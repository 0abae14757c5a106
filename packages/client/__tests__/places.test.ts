import { type TestServer, startServer } from "../../../apps/server/__tests__/support";
import { storePlaces } from "../../../apps/server/src/places/store-places";
import { type Phone, refusal, signedInPhone } from "./support";

let server: TestServer;
let phone: Phone;

const state = () => phone.client.places.store.getState();
function listed() {
  const { outcome } = state();
  return outcome?.kind === "found" ? outcome.places.map(({ name }) => name) : outcome?.kind;
}

beforeAll(async () => {
  server = await startServer();
  await storePlaces(server.app.services.db, [
    { placeId: "a", name: "North fuel", category: "fuel", lat: 53, lng: 21, source: "csv" },
    { placeId: "b", name: "Town tyres", category: "tyres", lat: 52.3, lng: 21, source: "csv" },
    { placeId: "c", name: "Town fuel", category: "fuel", lat: 52.2, lng: 21, source: "csv" },
  ]);
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ phone } = await signedInPhone(server));
  phone.locator.permission = "foreground";
  phone.locator.fix = phone.fix({ lat: 52.2 });
});
afterEach(() => phone.kill());

async function visit() {
  const leave = phone.client.places.follow();
  await phone.settle();
  return leave;
}

async function findFix(afterMs: number, lat: number) {
  phone.clock.sleep(afterMs);
  phone.locator.find(phone.fix({ lat }));
  await phone.settle();
}

test("lists what is nearest to the phone, filters it, and follows the truck", async () => {
  const leave = await visit();
  expect(listed()).toEqual(["Town fuel", "Town tyres", "North fuel"]);
  await phone.client.places.filterBy("fuel");
  expect(listed()).toEqual(["Town fuel", "North fuel"]);
  leave();
  await phone.settle();
  expect(phone.locator.watches.size).toBe(0);

  phone.clock.sleep(3_600_000);
  await visit();
  await findFix(2000, 53);
  expect(listed()).toEqual(["North fuel", "Town fuel"]);
});

test("the list holds still during a visit, until the driver searches again", async () => {
  await visit();
  await findFix(3_600_000, 53);
  expect(listed()?.[0]).toBe("Town fuel");
  await phone.client.places.search();
  expect(listed()?.[0]).toBe("North fuel");
});

test("a slow answer for an earlier filter does not replace the later one", async () => {
  await visit();
  let release = () => {};
  phone.network.fail("GET /places", { replyAfter: new Promise<void>((resolve) => (release = resolve)) }, 1);
  const slow = phone.client.places.filterBy("fuel");
  await phone.settle();
  await phone.client.places.filterBy("tyres");
  release();
  await slow;
  expect(listed()).toEqual(["Town tyres"]);
});

test.each(["unasked", "denied", "switched_off"] as const)(
  "location that is %s is named",
  async (permission) => {
    phone.locator.permission = permission;
    await visit();
    expect(listed()).toBe(permission);
  },
);

test("a position at 0,0 is not searched from, and a slow first fix is used when it comes", async () => {
  phone.locator.fix = phone.fix({ lat: 0, lng: 0 });
  await visit();
  expect(listed()).toBe("no_position");
  await findFix(8000, 53);
  expect(listed()).toEqual(["North fuel", "Town tyres", "Town fuel"]);
});

test("offline, the filters narrow the places already found, without waiting for the network", async () => {
  await visit();
  phone.goOffline();
  await phone.client.places.filterBy("fuel");
  expect(listed()).toEqual(["Town fuel", "North fuel"]);
  await phone.client.places.filterBy("parking");
  expect(listed()).toBe("offline");
  phone.network.failAll("hang");
  void phone.client.places.filterBy(null);
  expect(listed()).toEqual(["Town fuel", "Town tyres", "North fuel"]);
});

test("in a dead spot that the phone has not noticed yet, a filter narrows the list at once", async () => {
  await visit();
  phone.network.failAll("hang");
  void phone.client.places.filterBy("fuel");
  expect(listed()).toEqual(["Town fuel", "North fuel"]);
  void phone.client.places.filterBy("parking");
  expect(state()).toMatchObject({
    isSearching: true,
    outcome: expect.not.objectContaining({ kind: "found" }),
  });
});

test("a server's failure is not an empty list", async () => {
  phone.network.fail("GET /places", refusal(500, "internal"));
  await visit();
  expect(state().outcome).toEqual({ kind: "failed", problem: "Refused: internal" });
});

test("signing out forgets where the driver was", async () => {
  await visit();
  await phone.client.places.filterBy("fuel");
  const { login } = phone.session.user!;
  await phone.client.session.signOut();
  await phone.signIn(login);
  expect(state()).toEqual({ category: null, outcome: null, isSearching: false });
});
