import { type NearbyPlace, type Place, metresBetween, placeCategorySchema } from "@haulpost/core";
import fc from "fast-check";
import { storePlaces } from "../src/places/store-places";
import { TestDriver, type TestServer, startServer, succeeded } from "./support";

let server: TestServer;
let driver: TestDriver;

beforeEach(async () => {
  server = await startServer();
  driver = await server.dispatch.addDriver();
});
afterEach(() => server.close());

const store = (places: Place[]) => storePlaces(server.app.services.db, places);
const near = (lat: number, lng: number, category = ""): Promise<NearbyPlace[]> =>
  succeeded(driver.get(`/places?${new URLSearchParams({ lat: `${lat}`, lng: `${lng}`, category })}`));
const place = (placeId: string, lat: number, lng: number, changes: Partial<Place> = {}): Place => ({
  placeId,
  name: placeId,
  category: "fuel",
  lat,
  lng,
  source: "csv",
  ...changes,
});

test("lists places nearest first, with openNow only where it is known", async () => {
  const far = place("far", 48, 9, { openNow: false });
  const close = place("close", 47.01, 9, { openNow: true });
  const tyres = place("tyres", 47.1, 9, { category: "tyres" });
  await store([far, close, tyres]);

  expect(await near(47, 9)).toEqual([
    { ...close, distanceM: 1112 },
    { ...tyres, distanceM: 11_119 },
    { ...far, distanceM: 111_195 },
  ]);
  expect(await near(47, 9, "tyres")).toMatchObject([{ placeId: "tyres" }]);
  expect(await near(47, 9, "parking")).toEqual([]);
});

test("a running server finds new and changed places, and storing twice makes no duplicates", async () => {
  expect(await near(47, 9)).toEqual([]);
  await store([place("a", 47.1, 9, { openNow: true }), place("b", 47.2, 9)]);
  expect(await near(47, 9)).toHaveLength(2);

  const moved = place("a", 47.3, 9, { name: "Moved", category: "repair" });
  await store([moved, place("b", 47.2, 9)]);
  expect((await near(47, 9)).map(({ name }) => name)).toEqual(["b", "Moved"]);
  expect(await near(47, 9, "repair")).toEqual([{ ...moved, distanceM: 33_358 }]);
});

test("gives exactly the 50 that a full scan finds, from anywhere on Earth", async () => {
  const between = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
  const position = fc.oneof(
    fc.tuple(between(-90, 90), between(-180, 180)),
    fc.tuple(between(47, 48), between(9, 10)),
    fc.tuple(between(-20, -10), fc.oneof(between(179, 180), between(-180, -179))),
    fc.tuple(fc.oneof(between(89, 90), between(-90, -89)), between(-180, 180)),
    fc.tuple(fc.constantFrom(-90, 0, 90), fc.constantFrom(-180, 0, 180)),
  );
  // Repair shops are rare, and there is a single car park.
  const places = fc.sample(position, { seed: 5, numRuns: 6000 }).map(([lat, lng], n) =>
    place(`p${n}`, lat, lng, {
      category: n === 0 ? "parking" : n % 90 === 0 ? "repair" : n % 2 ? "fuel" : "tyres",
    }),
  );
  await store(places);

  const category = fc.constantFrom("", ...placeCategorySchema.options);
  await fc.assert(
    fc.asyncProperty(position, category, async ([lat, lng], wanted) => {
      const scanned = places
        .filter((candidate) => !wanted || candidate.category === wanted)
        .map((candidate) => Math.round(metresBetween({ lat, lng }, candidate)))
        .sort((a, b) => a - b);
      const found = await near(lat, lng, wanted);
      expect(found.map(({ distanceM }) => distanceM)).toEqual(scanned.slice(0, 50));
      expect(found.filter((candidate) => wanted && candidate.category !== wanted)).toEqual([]);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test("lists 50 of many places on one spot", async () => {
  await store(Array.from({ length: 200 }, (_, n) => place(`p${n}`, 47.01, 9)));
  expect((await near(47, 9)).map(({ distanceM }) => distanceM)).toEqual(Array(50).fill(1112));
});

test.each([
  ["lng=9", "lat"],
  ["lat=&lng=9", "lat"],
  ["lat=91&lng=9", "lat"],
  ["lat=47&lng=east", "lng"],
  ["lat=47&lng=9&category=hotel", "category"],
])("refuses ?%s, naming %s", async (query, field) => {
  expect(await driver.get(`/places?${query}`)).toMatchObject({ status: 422, body: { field } });
});

test("is for approved drivers only", async () => {
  const pending = await TestDriver.register(server.url);
  expect((await pending.get("/places?lat=47&lng=9")).status).toBe(403);
  expect((await server.anonymous.get("/places?lat=47&lng=9")).status).toBe(401);
});
