import { type User, type Vehicle, approvalSchema, ownershipSchema } from "@haulpost/core";
import { z } from "zod";
import type { EveryField } from "./stored-values";

const vehicle = z.object({
  id: z.string(),
  plate: z.string(),
  type: z.string(),
  ownership: ownershipSchema,
  capacityKg: z.number().nullable(),
} satisfies EveryField<Vehicle>);

const user = z.object({
  id: z.string(),
  login: z.string(),
  fullName: z.string(),
  phone: z.string(),
  role: z.literal("driver"),
  origin: z.enum(["issued", "self"]),
  approval: approvalSchema,
  rejectionReason: z.string().nullable(),
  licenceNo: z.string(),
  licenceCategory: z.string(),
  vehicleId: z.string().nullable(),
  vehicle: vehicle.nullable(),
  createdAt: z.string(),
} satisfies EveryField<User>);

export const storedSignInSchema = z.object({ user, expiredAt: z.number().nullable() });

export const REGISTRATION_DRAFT = "registration";

const answers = z.record(z.string(), z.string());

export const storedRegistrationSchema = z.object({
  stepIndex: z.number(),
  answers,
  /** What was submitted and not refused, so its account may exist even if no reply came. */
  submitted: answers.nullable(),
  updatedAt: z.string(),
});
