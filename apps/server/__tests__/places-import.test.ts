import { mkdtemp, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { describeImport, readPlacesFile } from "../src/places/import/read-places";

let folder: string;
beforeAll(async () => (folder = await mkdtemp(join(tmpdir(), "haulpost-places-"))));
afterAll(() => rm(folder, { recursive: true }));

async function read(content: string | Buffer) {
  await writeFile(join(folder, "places"), content);
  return readPlacesFile(join(folder, "places"));
}

describe("CSV", () => {
  const HEADER = "name,category,lat,lng\n";
  const CLEAN = `${HEADER}Tankstelle Süd,fuel,47.141,9.521\n"Nord, Lkw",repair,53.08,-8.8\n`;

  test("gives each row as a place", async () => {
    expect((await read(CLEAN)).places).toMatchObject([
      { name: "Tankstelle Süd", category: "fuel", lat: 47.141, lng: 9.521, source: "csv" },
      { name: "Nord, Lkw", category: "repair", lat: 53.08, lng: -8.8 },
    ]);
  });

  test.each(
    Object.entries({
      "a byte-order mark and Windows line ends": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
      "semicolons and decimal commas":
        "name;category;lat;lng\nTankstelle Süd;fuel;47,141;9,521\nNord, Lkw;repair;53,08;-8,8",
      "quoted decimal commas": `${HEADER}Tankstelle Süd,fuel,"47,141","9,521"\n"Nord, Lkw",repair,"53,08","-8,8"`,
      "tabs and padded zeros":
        "name\tcategory\tlat\tlng\nTankstelle Süd\tfuel\t47.14100\t9.521\nNord, Lkw\trepair\t53.080\t-8.80",
      "a title above the header": `Our stops,,,\n\n${CLEAN}`,
      "empty rows and columns": CLEAN.replaceAll("\n", ",,\n,,,,,\n\n"),
      "other case, order and extra columns":
        "Longitude; Latitude;Note; NAME ;Category\n9.521;47.141;x; Tankstelle Süd ;Fuel\n−8.8;53.08;;Nord, Lkw;Truck repair",
      "decomposed accents": CLEAN.normalize("NFD"),
    }),
  )("reads the same with %s", async (_, content) => {
    expect(await read(content)).toEqual(await read(CLEAN));
  });

  test("names each bad row by the line it starts on, and takes the rest", async () => {
    const rows = [
      '"Two\r\nlines",fuel,1,2',
      "",
      "Wash,carwash,1,2",
      "Blank,fuel,,2",
      "Swapped,fuel,147.1,9.5",
      "Unquoted,fuel,47,141,9,521",
      "Nowhere,fuel,0,0",
      "Hex,fuel,1,0x10",
      `${"x".repeat(256)},fuel,1,2`,
    ];
    const { places, problems } = await read(`Title\r\n${HEADER}${rows.join("\r\n")}`);
    expect(places.map(({ name }) => name)).toEqual(["Two lines"]);
    expect(problems).toEqual([
      expect.stringMatching(/^Line 6: The category "carwash"/),
      expect.stringMatching(/^Line 7: The lat ""/),
      expect.stringMatching(/^Line 8: 147.1, 9.5 is not on Earth/),
      expect.stringMatching(/^Line 9: It has more cells/),
      expect.stringMatching(/^Line 10: 0, 0/),
      expect.stringMatching(/^Line 11: The lng "0x10"/),
      expect.stringMatching(/^Line 12: .*at most 255/),
    ]);
  });

  test("calls a nameless place by its kind, and takes a repeated row once", async () => {
    const file = await read(`${HEADER},tyres,1,2\nJoe's,fuel,1,2\nJOE’S,fuel,1.0,2.0\nAnn's,fuel,1,2`);
    expect(file.places.map(({ name }) => name)).toEqual(["Tyre service", "Joe's", "Ann's"]);
    expect(describeImport(file)).toEqual([
      "Took 3: 2 fuel, 0 repair, 1 tyres, 0 parking.",
      "Skipped 1: repeated in the file.",
    ]);
  });

  test("the report is short and carries no terminal codes from the file", async () => {
    const lines = describeImport(await read(HEADER + "A,\u001b[2J\u009b,1,2\n".repeat(60)));
    expect(lines.at(-1)).toBe("  And 10 more.");
    expect(lines.join("")).not.toMatch(/\p{Cc}/u);
  });

  test.each([
    ["", /header has name, category, lat and lng/],
    ["name,category,lat\nA,fuel,1", /header has name, category, lat and lng/],
    ["name,category,lat,lng,lon\n", /Line 1 has two lng columns/],
    [`${HEADER}A,fuel,1,2\n"B,fuel,1,2\nC,fuel,1,2`, /Line 3 opens a quote/],
    [Buffer.from(CLEAN, "latin1"), /not UTF-8/],
  ])("refuses an unreadable file whole (%#)", async (content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });

  test("refuses an oversized file without reading it", async () => {
    await read(CLEAN);
    await truncate(join(folder, "places"), 401 * 1024 * 1024);
    await expect(readPlacesFile(join(folder, "places"))).rejects.toThrow("over 400 MB");
  });
});

describe("Overpass JSON", () => {
  const readElements = (...elements: unknown[]) => read(JSON.stringify({ elements }));
  const readNode = async (tags: object) =>
    (await readElements({ type: "node", id: 1, lat: 47, lon: 9, tags })).places[0];

  test.each([
    [{ amenity: "fuel" }, "fuel"],
    [{ amenity: "fuel", shop: "car_repair" }, "fuel"],
    [{ shop: "tyres" }, "tyres"],
    [{ shop: "truck_repair" }, "repair"],
    [{ shop: "car_repair", "service:vehicle:truck_repair": "yes" }, "repair"],
    [{ highway: "rest_area" }, "parking"],
    [{ amenity: "parking", hgv: "designated", access: "no" }, "parking"],
    [{ amenity: "parking", "capacity:hgv": "12" }, "parking"],
    [{ shop: "car_repair" }, undefined],
    [{ amenity: "parking" }, undefined],
    [{ amenity: "parking", "capacity:hgv": "0" }, undefined],
    [{ amenity: "fuel", hgv: "no" }, undefined],
    [{ amenity: "fuel", access: "private", hgv: "yes" }, undefined],
    [{ amenity: "cafe" }, undefined],
  ])("takes %j as %s", async (tags, category) => {
    expect((await readNode(tags))?.category).toBe(category);
  });

  test.each([
    [{ name: "Nord", brand: "Avia" }, "Nord"],
    [{ name: " ", brand: "Avia", operator: "Co-op" }, "Avia"],
    [{ operator: "Co-op" }, "Co-op"],
    [{}, "Fuel station"],
  ])("calls %j %s", async (tags, name) => {
    expect((await readNode({ amenity: "fuel", ...tags }))?.name).toBe(name);
  });

  test.each([
    ["24/7", true],
    ["closed", false],
    ["24/7; PH off", undefined],
    ["Mo-Fr 08:00-18:00", undefined],
    [undefined, undefined],
  ])("the hours %s give openNow %s", async (opening_hours, openNow) => {
    expect(await readNode({ amenity: "fuel", opening_hours })).toMatchObject({ openNow });
  });

  test("tells a node from a way of the same id, and names elements it cannot place", async () => {
    const tags = { amenity: "fuel" };
    const { places, problems } = await readElements(
      { type: "node", id: 7, lat: 1, lon: 2, tags },
      { type: "way", id: 7, center: { lat: 3, lon: 4 }, tags },
      { type: "way", id: 8, tags },
      { type: "node", id: 9, lat: "north", lon: 2, tags },
    );
    expect(places).toMatchObject([
      { placeId: "osm-node-7", lat: 1, lng: 2, source: "openstreetmap" },
      { placeId: "osm-way-7", lat: 3, lng: 4 },
    ]);
    expect(problems).toEqual([
      expect.stringMatching(/^Element 3 \(way 8\): .*"out center"/),
      expect.stringMatching(/^Element 4: Its lat/),
    ]);
  });

  test.each([
    ['{"elements": [', /not valid JSON/],
    ['{"elements": [], "remark": "runtime error: Query timed out"}', /incomplete.*timed out/],
  ])("refuses %s", async (content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});

test.each([
  ["GeoJSON", '{"features": [], "type": "FeatureCollection"}'],
  ['JSON with no "elements" list', '[{"name": "Nord"}]'],
  ["OpenStreetMap XML", '\ufeff<?xml version="1.0"?>\n<osm version="0.6"></osm>'],
  ["GPX", '<gpx><wpt lat="1" lon="2"/></gpx>'],
  ["KML", '<?xml version="1.0"?><kml></kml>'],
  ["XML or a web page", "<!DOCTYPE html><p>Too many requests"],
  ["an OpenStreetMap PBF extract", Buffer.from("\0\0\0\r\n\tOSMHeader\xff", "latin1")],
  ["a spreadsheet workbook", Buffer.from("PK\x03\x04\xff", "latin1")],
  ["a gzip archive", gzipSync("name,category,lat,lng")],
])("names %s, and the formats that work", async (format, content) => {
  await expect(read(content)).rejects.toThrow(new RegExp(`is ${format}.*Overpass JSON.*CSV`));
});
