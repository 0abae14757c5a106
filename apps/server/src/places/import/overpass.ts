// Reads OpenStreetMap data as the Overpass API gives it for `[out:json]` and `out center`.
import type { PlaceCategory } from "@haulpost/core";
import { z } from "zod";
import { checkPlace, type Finding, PlacesFileError, quoted, tidyName } from "./findings";
import { wrongFormat } from "./other-formats";

const answerSchema = z.object({ elements: z.array(z.unknown()), remark: z.string().nullish() });
const geoJsonSchema = z.object({ type: z.enum(["FeatureCollection", "Feature"]) });

const elementSchema = z.object({
  type: z.enum(["node", "way", "relation", "area", "count"]),
  id: z.int(),
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  center: z.object({ lat: z.number(), lon: z.number() }).nullish(),
  tags: z.record(z.string(), z.string()).nullish(),
});

type Tags = Partial<Record<string, string>>;

function categoryOf({ amenity, shop, highway }: Tags): PlaceCategory | null {
  if (amenity === "fuel") return "fuel";
  if (shop === "tyres") return "tyres";
  if (shop === "truck_repair" || shop === "car_repair") return "repair";
  if (amenity === "parking" || highway === "rest_area" || highway === "services") return "parking";
  return null;
}

const TRUCK_TAGS = ["hgv", "capacity:hgv", "service:vehicle:truck_repair", "service:vehicle:truck"];
const TRUCKS_WELCOME = /^(yes|designated|only|customers|permissive|[1-9]\d*)$/;
const CLOSED_OFF = /^(no|private)$/;

/** Garages and car parks must say that they take trucks. The rest do unless they say otherwise. */
function takesTrucks(tags: Tags): boolean {
  if (tags.access === "private" || CLOSED_OFF.test(tags.hgv ?? tags.access ?? "")) return false;
  const madeForCars =
    tags.amenity !== "fuel" && !tags.highway && (tags.shop === "car_repair" || tags.amenity === "parking");
  return !madeForCars || TRUCK_TAGS.some((key) => TRUCKS_WELCOME.test(tags[key] ?? ""));
}

/** Any other hours depend on the place's time zone and holidays, which the data does not give. */
function openAtAnyTime(hours: string | undefined): boolean | undefined {
  if (hours === "24/7" || hours === "Mo-Su 00:00-24:00") return true;
  if (hours === "closed" || hours === "off") return false;
  return undefined;
}

function readElement(entry: unknown, index: number): Finding {
  const parsed = elementSchema.safeParse(entry);
  if (!parsed.success) {
    const field = String(parsed.error.issues[0]?.path[0] ?? "content");
    return {
      kind: "bad",
      where: `Element ${index + 1}`,
      problem: `Its ${field} is not as Overpass writes it.`,
    };
  }
  const element = parsed.data;
  const tags: Tags = element.tags ?? {};
  const category = categoryOf(tags);
  if (!category) return { kind: "skipped", reason: "not a road service" };
  if (!takesTrucks(tags)) return { kind: "skipped", reason: "for cars only, or private" };

  const where = `Element ${index + 1} (${element.type} ${element.id})`;
  const { lat, lon } = element.center ?? element;
  if (lat == null || lon == null) {
    return { kind: "bad", where, problem: 'It has no position. End the query with "out center".' };
  }
  const name = [tags.name, tags.brand, tags.operator].map((value) => tidyName(value ?? "")).find(Boolean);
  return checkPlace(
    {
      placeId: `osm-${element.type}-${element.id}`,
      name: name ?? "",
      category,
      lat,
      lng: lon,
      openNow: openAtAnyTime(tags.opening_hours),
      source: "openstreetmap",
    },
    where,
  );
}

function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch (error) {
    throw new PlacesFileError(`The file is not valid JSON: ${quoted((error as Error).message, 200)}.`);
  }
}

export function readOverpass(content: string): Finding[] {
  const json = parseJson(content);
  if (geoJsonSchema.safeParse(json).success) throw wrongFormat("GeoJSON");
  const answer = answerSchema.safeParse(json);
  if (!answer.success) throw wrongFormat('JSON with no "elements" list');
  const { elements, remark } = answer.data;
  // A query that runs out of time or memory still answers, with only a part of its places.
  if (remark?.startsWith("runtime error")) {
    throw new PlacesFileError(`Overpass stopped early, so the file is incomplete: ${quoted(remark, 200)}.`);
  }
  return elements.map(readElement);
}
