// Reads a table with the columns name, category, lat and lng, as spreadsheets save it.
import { createHash } from "node:crypto";
import { type PlaceCategory, placeCategorySchema, text } from "@haulpost/core";
import { CsvError, parse } from "csv-parse/sync";
import { checkPlace, type Finding, PlacesFileError, quoted, tidyName } from "./findings";
import { wrongFormat } from "./other-formats";

const DELIMITERS = [",", ";", "\t", "|"];
/** Spreadsheets often have a title or a note above the header. */
const HEADER_WITHIN_LINES = 20;
const HEADINGS = {
  name: /^name$/,
  category: /^category$/,
  lat: /^lat(itude)?$/,
  lng: /^(lng|lon|long|longitude)$/,
};

const CATEGORIES = new Map<string, PlaceCategory>([
  ...placeCategorySchema.options.flatMap((category) => [
    [category, category] as const,
    [text.places.kinds[category].toLowerCase(), category] as const,
  ]),
  ["tires", "tyres"],
]);

interface Header {
  lineIndex: number;
  delimiter: string;
  width: number;
  columns: Record<keyof typeof HEADINGS, number>;
}

const plain = (cell: string): string => tidyName(cell).toLowerCase();

function readHeader(line: string, lineIndex: number, delimiter: string): Header | null {
  const headings = line.split(delimiter).map((cell) => plain(cell.replaceAll('"', "")));
  const columnOf = (heading: RegExp): number => headings.findIndex((cell) => heading.test(cell));
  const columns = {
    name: columnOf(HEADINGS.name),
    category: columnOf(HEADINGS.category),
    lat: columnOf(HEADINGS.lat),
    lng: columnOf(HEADINGS.lng),
  };
  if (Object.values(columns).includes(-1)) return null;
  const twice = Object.entries(HEADINGS).find(
    ([, heading]) => headings.filter((cell) => heading.test(cell)).length > 1,
  );
  if (twice) throw new PlacesFileError(`Line ${lineIndex + 1} has two ${twice[0]} columns. Remove one.`);
  return { lineIndex, delimiter, width: headings.findLastIndex(Boolean) + 1, columns };
}

function findHeader(content: string): Header {
  for (const [lineIndex, line] of content.split("\n", HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const header = readHeader(line, lineIndex, delimiter);
      if (header) return header;
    }
  }
  throw wrongFormat("text without the header of a table of places");
}

/** Degrees never reach a thousand, so a comma in them can only be the decimal mark. */
function readDegrees(cell: string): number | null {
  const number = cell.trim().replace("−", "-").replace(",", ".").replace(/°$/, "");
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(number) ? Number(number) : null;
}

/** A row has no id, so it is recognised by what it says, whatever its case and punctuation. */
function idOf(name: string, category: PlaceCategory, lat: number, lng: number): string {
  const spelling = name.toLowerCase().replace(/[\p{P}\s]/gu, "");
  const identity = [spelling, category, lat.toFixed(6), lng.toFixed(6)].join("\n");
  return `csv-${createHash("sha256").update(identity).digest("hex").slice(0, 20)}`;
}

function readRow(cells: string[], { columns, width }: Header, where: string): Finding {
  const bad = (problem: string): Finding => ({ kind: "bad", where, problem });
  const cell = (column: keyof typeof HEADINGS): string => cells[columns[column]] ?? "";
  // An unquoted 47,141 would otherwise be taken as the position 47, 141.
  if (cells.slice(width).some(plain)) {
    return bad("It has more cells than the header. Put quotes around a name or number that holds a comma.");
  }
  const category = CATEGORIES.get(plain(cell("category")));
  if (!category) {
    return bad(
      `The category ${quoted(cell("category"))} is not one of ${placeCategorySchema.options.join(", ")}.`,
    );
  }
  const lat = readDegrees(cell("lat"));
  const lng = readDegrees(cell("lng"));
  if (lat === null || lng === null) {
    const column = lat === null ? "lat" : "lng";
    return bad(`The ${column} ${quoted(cell(column))} is not in decimal degrees, like 47.141.`);
  }
  const name = tidyName(cell("name"));
  return checkPlace(
    { placeId: idOf(name, category, lat, lng), name, category, lat, lng, source: "csv" },
    where,
  );
}

export function readCsv(saved: string): Finding[] {
  // One kind of line end, or the parser counts a Windows one inside quotes as two lines.
  const content = saved.replace(/\r+\n|\r/g, "\n");
  const header = findHeader(content);
  const findings: Finding[] = [];
  const headerLine = header.lineIndex + 1;
  let line = headerLine + 1;
  try {
    parse(content.split("\n").slice(headerLine).join("\n"), {
      delimiter: header.delimiter,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record: (cells, { lines }) => {
        if (cells.some(plain)) findings.push(readRow(cells, header, `Line ${line}`));
        line = headerLine + lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new PlacesFileError(`Line ${line} opens a quote that is not closed properly.`);
  }
  return findings;
}
