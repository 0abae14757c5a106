// Keeps the sketch's pins clear of each other, so that each can be read and tapped.
import type { Spot } from "./map-projection";

export interface Obstacle extends Spot {
  /** How near a pin's centre may come. */
  clearance: number;
}

const DIRECTIONS = Array.from({ length: 16 }, (_, index) => (index * Math.PI) / 8);
/** In pin widths, nearest first. Any further and the pin would mislead. */
const OFFSETS: Spot[] = [
  { x: 0, y: 0 },
  ...[0.25, 0.5, 0.75, 1.05].flatMap((reach) =>
    DIRECTIONS.map((angle) => ({ x: reach * Math.sin(angle), y: -reach * Math.cos(angle) })),
  ),
];

/** Where to draw each pin, or null if there is no room near its spot. Earlier pins choose first. */
export function spreadPins(
  spots: readonly Spot[],
  obstacles: readonly Obstacle[],
  { width, height, pinWidth }: { width: number; height: number; pinWidth: number },
): (Spot | null)[] {
  const taken = [...obstacles];
  const isFree = ({ x, y }: Spot): boolean =>
    Math.min(x, y, width - x, height - y) >= pinWidth / 2 &&
    taken.every((other) => Math.hypot(other.x - x, other.y - y) >= other.clearance);
  return spots.map((spot) => {
    const free = OFFSETS.map(({ x, y }) => ({ x: spot.x + x * pinWidth, y: spot.y + y * pinWidth })).find(
      isFree,
    );
    if (free) taken.push({ ...free, clearance: pinWidth });
    return free ?? null;
  });
}
