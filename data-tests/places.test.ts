import { join } from "node:path";
import { type NearbyPlace, metresBetween } from "@haulpost/core";
import { startServer, succeeded } from "../apps/server/__tests__/support";
import { describeImport, readPlacesFile } from "../apps/server/src/places/import/read-places";
import { storePlaces } from "../apps/server/src/places/store-places";

const VADUZ = { lat: 47.141, lng: 9.521 };
const readExtract = () =>
  readPlacesFile(join(process.env.HAULPOST_TEST_DATA!, "places/road-services.overpass.json"));

test("a real OpenStreetMap extract gives its truck places and leaves the car garages out", async () => {
  expect(describeImport(await readExtract())).toEqual([
    "Took 33: 29 fuel, 0 repair, 3 tyres, 1 parking.",
    "Skipped 11: for cars only, or private.",
  ]);
});

test("imported twice, it is listed once, nearest first from Vaduz", async () => {
  const server = await startServer();
  try {
    const { places } = await readExtract();
    await storePlaces(server.app.services.db, places);
    await storePlaces(server.app.services.db, (await readExtract()).places);
    const driver = await server.dispatch.addDriver();

    const listed: NearbyPlace[] = await succeeded(driver.get(`/places?lat=${VADUZ.lat}&lng=${VADUZ.lng}`));

    const byDistance = places.toSorted((a, b) => metresBetween(VADUZ, a) - metresBetween(VADUZ, b));
    expect(listed).toMatchObject(byDistance.map(({ placeId }) => ({ placeId })));
    expect(listed[0]?.distanceM).toBeLessThan(1000);
    expect(listed.filter((place) => "openNow" in place)).toHaveLength(1);
  } finally {
    await server.close();
  }
});
