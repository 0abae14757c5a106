// Redraws the app's icons from mark.svg: node apps/driver/assets/draw.mjs
import { Buffer } from "node:buffer";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

const BRAND = "#D62828";
const here = (name) => join(import.meta.dirname, name);
const mark = await readFile(here("mark.svg"), "utf8");

// `share` is the mark's width in hundredths of the icon's; `corner` rounds the brand-coloured ground.
const ICONS = [
  { name: "icon.png", size: 1024, share: 66, corner: 0 },
  { name: "adaptive-icon.png", size: 1024, share: 48 },
  { name: "notification-icon.png", size: 96, share: 92 },
  { name: "favicon.png", size: 96, share: 78, corner: 22 },
  { name: "splash.png", size: 512, share: 64, corner: 26 },
];

for (const { name, size, share, corner } of ICONS) {
  const inset = (100 - share) / 2;
  const ground =
    corner === undefined ? "" : `<rect width="100" height="100" rx="${corner}" fill="${BRAND}"/>`;
  const placed = mark.replace("<svg", `<svg x="${inset}" y="${inset}" width="${share}" height="${share}"`);
  const svg = `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${ground}${placed}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(here(name));
}
