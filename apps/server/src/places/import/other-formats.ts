// Formats that people have places in but the importer does not read, named so that they know what to convert.
import { PlacesFileError } from "./findings";

const SIGNATURE_BYTES = 1024;

const SIGNATURES: [RegExp, string][] = [
  [/^\W*<.*<osm\b/s, "OpenStreetMap XML"],
  [/^\W*<.*\bgpx\b/s, "GPX"],
  [/^\W*<.*\bkml\b/s, "KML"],
  [/^\W*<(\?xml|!doctype|html|osm)\b/i, "XML or a web page"],
  [/^\0.{5}OSMHeader/s, "an OpenStreetMap PBF extract"],
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0)/, "a spreadsheet workbook or a ZIP archive"],
  [/^\x1f\x8b/, "a gzip archive"],
  [/^\0\0\x27\n/, "a shapefile"],
  [/^SQLite format 3\0/, "a GeoPackage or another SQLite database"],
];

export const wrongFormat = (name: string): PlacesFileError =>
  new PlacesFileError(
    `The file is ${name}. The formats that work are Overpass JSON ([out:json] with "out center"), and CSV whose header has name, category, lat and lng.`,
  );

export function refuseOtherFormats(file: Buffer): void {
  const head = file.toString("latin1", 0, SIGNATURE_BYTES);
  const [, name] = SIGNATURES.find(([signature]) => signature.test(head)) ?? [];
  if (name) throw wrongFormat(name);
}
