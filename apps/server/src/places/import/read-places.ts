import { readFile, stat } from "node:fs/promises";
import { formatNumber, type Place, placeCategorySchema } from "@haulpost/core";
import { readCsv } from "./csv";
import { type Finding, PlacesFileError } from "./findings";
import { refuseOtherFormats } from "./other-formats";
import { readOverpass } from "./overpass";

const MAX_FILE_MB = 400;
const MAX_PROBLEMS_SHOWN = 50;

export interface PlacesFile {
  places: Place[];
  /** How many sound entries were left out, by reason. */
  skipped: Map<string, number>;
  /** One sentence for each bad entry, starting with where it is. */
  problems: string[];
}

async function readText(path: string): Promise<string> {
  if ((await stat(path)).size > MAX_FILE_MB * 1024 * 1024) {
    throw new PlacesFileError(
      `The file is over ${MAX_FILE_MB} MB. Import it in parts, such as one per country.`,
    );
  }
  const bytes = await readFile(path);
  refuseOtherFormats(bytes);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new PlacesFileError('The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  }
}

function sortFindings(findings: readonly Finding[]): PlacesFile {
  const places = new Map<string, Place>();
  const skipped = new Map<string, number>();
  const problems: string[] = [];
  const skip = (reason: string): unknown => skipped.set(reason, (skipped.get(reason) ?? 0) + 1);
  for (const finding of findings) {
    if (finding.kind === "bad") problems.push(`${finding.where}: ${finding.problem}`);
    else if (finding.kind === "skipped") skip(finding.reason);
    else if (places.has(finding.place.placeId)) skip("repeated in the file");
    else places.set(finding.place.placeId, finding.place);
  }
  return { places: [...places.values()], skipped, problems };
}

/** Reads Overpass JSON or CSV. Throws a `PlacesFileError` when the file as a whole is unreadable. */
export async function readPlacesFile(path: string): Promise<PlacesFile> {
  const content = await readText(path);
  return sortFindings(/^\s*[{[]/.test(content) ? readOverpass(content) : readCsv(content));
}

/** What an import took and left, as lines for a terminal. */
export function describeImport({ places, skipped, problems }: PlacesFile): string[] {
  const taken = placeCategorySchema.options.map(
    (category) => `${formatNumber(places.filter((place) => place.category === category).length)} ${category}`,
  );
  const lines = [`Took ${formatNumber(places.length)}: ${taken.join(", ")}.`];
  for (const [reason, count] of skipped) lines.push(`Skipped ${formatNumber(count)}: ${reason}.`);
  if (problems.length > 0) lines.push(`Skipped ${formatNumber(problems.length)} with a mistake:`);
  lines.push(...problems.slice(0, MAX_PROBLEMS_SHOWN).map((problem) => `  ${problem}`));
  if (problems.length > MAX_PROBLEMS_SHOWN) {
    lines.push(`  And ${formatNumber(problems.length - MAX_PROBLEMS_SHOWN)} more.`);
  }
  return lines;
}
