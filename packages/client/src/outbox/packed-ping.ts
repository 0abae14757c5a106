// A ping as a rounded tuple takes about 45 bytes, so that a full queue fits Android's store.
import { type Fix, type LocationPing, isStorableTime, knownSpeed } from "@haulpost/core";
import { z } from "zod";

export const packedPingsSchema = z.array(
  z.tuple([z.number().refine(isStorableTime), z.number(), z.number(), z.number(), z.number().nullable()]),
);
export type PackedPing = [at: number, lat: number, lng: number, accuracyM: number, speedKmh: number | null];

const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export function pack({ at, lat, lng, accuracyM, speedKmh }: Fix): PackedPing {
  const speed = knownSpeed(speedKmh);
  return [
    Math.round(at),
    rounded(lat, 6),
    rounded(lng, 6),
    rounded(accuracyM, 1),
    speed && rounded(speed, 1),
  ];
}

export const unpack = (taskId: string, [at, lat, lng, accuracyM, speedKmh]: PackedPing): LocationPing => ({
  taskId,
  lat,
  lng,
  accuracyM,
  speedKmh,
  at: new Date(at).toISOString(),
});
