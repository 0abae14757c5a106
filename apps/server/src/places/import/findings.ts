// What a reader makes of each entry in a file, and the checks that both formats share.
import { coordinatesSchema, freeText, type Place, text } from "@haulpost/core";

export type Finding =
  | { kind: "place"; place: Place }
  /** A sound entry that is of no use to a truck. */
  | { kind: "skipped"; reason: string }
  | { kind: "bad"; where: string; problem: string };

/** The file as a whole can't be read, so nothing is taken from it. */
export class PlacesFileError extends Error {}

const MAX_NAME_CHARS = 255;
const nameSchema = freeText(MAX_NAME_CHARS);

export const tidyName = (name: string): string =>
  name
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

/** A file's own text, made safe to print in a terminal. */
export const quoted = (value: string, maxChars = 40): string =>
  `"${value.slice(0, maxChars).replace(/\p{C}/gu, "?")}${value.length > maxChars ? "…" : ""}"`;

/** Takes the place if its name and position are sound. A nameless one is called by its kind. */
export function checkPlace(place: Place, where: string): Finding {
  const bad = (problem: string): Finding => ({ kind: "bad", where, problem });
  if (!coordinatesSchema.safeParse(place).success) {
    return bad(
      `${place.lat}, ${place.lng} is not on Earth: lat runs from -90 to 90, and lng from -180 to 180.`,
    );
  }
  if (place.lat === 0 && place.lng === 0) return bad("0, 0 stands for a missing position.");
  const name = nameSchema.safeParse(place.name || text.places.kinds[place.category]);
  if (!name.success) return bad(`The name is refused. ${name.error.issues[0]?.message}`);
  return { kind: "place", place: { ...place, name: name.data } };
}
