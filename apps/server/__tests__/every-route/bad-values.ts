// Bad values as JSON text, since some have no JavaScript form, and the way to plant one in a valid body.
import fc from "fast-check";
import type { Json } from "../support";

const BAD_TEXTS = [
  ...[
    "",
    " ",
    "a\0b",
    "\ud800",
    "a\udfffb",
    "\u202e\u001b[2J",
    "x".repeat(5000),
    "😀".repeat(20),
    "'; --%_\\",
  ],
  ...["__proto__", "NaN", "-1", "0.5", "2147483648", "99999999999999999999", "1e999"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"],
  ...["00000000-0000-0000-0000-000000000000", "ffffffff-ffff-ffff-ffff-ffffffffffff"],
];

export const BAD_JSON = [
  ...BAD_TEXTS.map((text) => JSON.stringify(text)),
  ...["null", "true", "[]", "{}", "[null]", '{"length":1e9}', '{"toString":null}'],
  ...["-0", "-1", "0.5", "2147483648", "9007199254740991", "1e308", "1e999", "-1e999", "5e-324"],
  "[".repeat(10_000) + "]".repeat(10_000),
  '{"a":'.repeat(4000) + "1" + "}".repeat(4000),
  ...fc.sample(fc.json({ stringUnit: "binary" }), { seed: 6, numRuns: 8 }),
];

export const BAD_PARAMETERS = BAD_TEXTS;
/** As they stand in an address. Some decode to no text at all. */
export const BAD_PATH_PARTS = [
  "%00",
  "%ff",
  "%ed%a0%80",
  "..%2f..%2fx",
  ...BAD_TEXTS.slice(-2),
  "x".repeat(5000),
];

type Path = string[];

/** The body itself, and every field and item in it. Of a list, only the first item. */
export function pathsIn(value: Json): Path[] {
  const keys = typeof value === "object" && value !== null ? Object.keys(value) : [];
  const inner = (Array.isArray(value) ? keys.slice(0, 1) : keys).flatMap((key) =>
    pathsIn(value[key]).map((path) => [key, ...path]),
  );
  return [[], ...inner];
}

const MARK = "the bad value goes here";

function withMark(value: Json, [key, ...rest]: Path): Json {
  if (key === undefined) return MARK;
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: withMark(value[key], rest) });
}

export const plant = (body: Json, path: Path, badJson: string): string =>
  JSON.stringify(withMark(body, path)).replace(`"${MARK}"`, () => badJson);
