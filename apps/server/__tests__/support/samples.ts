import { randomUUID } from "node:crypto";
import { type PointKind, type Step, fieldsFor } from "@haulpost/core";
import sharp from "sharp";

export const DISPATCH_KEY = "test-dispatch-key-0123456789";
export const PASSWORD = "long-haul-42";

const HOUR_MS = 3_600_000;
export const iso = (ms: number) => new Date(ms).toISOString();

export const driverDetails = () => ({
  login: `driver-${randomUUID().slice(0, 8)}`,
  password: PASSWORD,
  fullName: "Marek Nowak",
  phone: "+48601234567",
  licenceNo: "PL-448120",
  licenceCategory: "CE",
});

/** A body for `POST /auth/register`. */
export const registrationBody = (changes: object = {}) => ({
  ...driverDetails(),
  plate: "WX 4821K",
  vehicleType: "Box truck",
  ownership: "own",
  ...changes,
});

/** Points for a task, one of each kind given. */
export const pointsOf = (...kinds: PointKind[]) =>
  kinds.map((kind, index) => ({
    seq: index + 1,
    kind,
    address: `Depot ${index + 1}, Magazynowa ${index + 10}`,
    lat: 52 + index / 10,
    lng: 21 + index / 10,
  }));

/** A body for `PUT /dispatch/tasks/:id`, with one load and one unload. */
export const taskBody = (driverId: string, changes: object = {}) => ({
  number: "T-1001",
  driverId,
  cargoDescription: "Steel coils",
  plannedMassKg: 20_000,
  windowStart: iso(Date.now()),
  windowEnd: iso(Date.now() + 8 * HOUR_MS),
  points: pointsOf("load", "unload"),
  ...changes,
});

const FIGURES = {
  odometerKm: 150_000,
  fuelLevelPct: 60,
  weightKg: 20_000,
  waybillNo: "AB-12/7",
  photoIds: [],
};

/** A body for `POST /status-events` with the figures its step needs, but no photos. */
export const reportBody = (taskId: string, step: Step, changes: object = {}) => ({
  id: randomUUID(),
  taskId,
  ...step,
  at: iso(Date.now()),
  ...Object.fromEntries(fieldsFor(step.status).map((field) => [field, FIGURES[field]])),
  ...changes,
});

export const pingBody = (taskId: string, at: number, changes: object = {}) => ({
  taskId,
  lat: 52.2,
  lng: 21.01,
  accuracyM: 8,
  speedKmh: 70,
  at: iso(at),
  ...changes,
});

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "#d62828" } });

export const makeJpeg = (width?: number, height?: number): Promise<Buffer> =>
  plainImage(width, height).jpeg().toBuffer();

/** A body for `POST /photos`. */
export function photoForm(bytes: Uint8Array, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  form.set("file", new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}
