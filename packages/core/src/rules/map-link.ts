import type { Coordinates } from "../wire/values";

/**
 * The link that hands a destination to the phone's own map app. It carries coordinates only,
 * so no text of a dispatcher's or an import's can change what it opens.
 */
export function directionsLink({ lat, lng }: Coordinates, os: string): string {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (os === "android") return `geo:${place}?q=${place}`;
  if (os === "ios") return `https://maps.apple.com/?daddr=${place}&dirflg=d`;
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}&travelmode=driving`;
}
