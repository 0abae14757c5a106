import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";
import { hasLetter, passesForDispatcher } from "../rules/names";
import { chatDelivery } from "../text/chat-delivery";
import { rules } from "../text/rules";
import { filledText, freeText } from "./values";

export const ownershipSchema = z.enum(["own", "rented", "employer"], rules.ownership);
export type Ownership = z.infer<typeof ownershipSchema>;

export const approvalSchema = z.enum(["pending", "approved", "rejected"]);
export type Approval = z.infer<typeof approvalSchema>;

export const vehicleSchema = z.object({
  id: z.string(),
  plate: z.string(),
  type: z.string(),
  ownership: ownershipSchema,
  capacityKg: z.number().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const userSchema = z.object({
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
  vehicle: vehicleSchema.nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** Logins ignore case and surrounding spaces. */
const typedLoginSchema = freeText(256).normalize("NFC").toLowerCase();
export const loginSchema = typedLoginSchema.refine((login) => {
  const length = [...login].length;
  return length >= 4 && length <= 32;
}, rules.login);

// Normalised, because two keyboards can spell the same accented letter differently.
const typedPasswordSchema = z.string().max(256, rules.text.tooLong(256)).normalize("NFC");
export const passwordSchema = typedPasswordSchema.refine(
  (password) => [...password].length >= 8 && /\p{Nd}/u.test(password),
  rules.password,
);

/** Stored as E.164. A leading 00 is how most of the world dials the plus sign. */
export const phoneSchema = freeText(40).transform((typed, context) => {
  // Contact lists wrap a copied number in invisible direction marks.
  const dialled = typed.replace(/\p{Cf}/gu, "").replace(/^00/, "+");
  const phone = parsePhoneNumberFromString(dialled, { extract: false });
  if (phone?.isPossible()) return phone.number as string;
  context.addIssue(rules.phone);
  return z.NEVER;
});

const deviceKeySchema = z
  .string()
  .max(256)
  .nullish()
  .describe("Given at sign-in. Sent with the next one, it keeps a stranger's guesses from blocking that.");

export const credentialsSchema = z.object({
  login: typedLoginSchema,
  password: typedPasswordSchema,
  deviceKey: deviceKeySchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionGrantSchema = z.object({
  accessToken: z.string().min(1),
  user: userSchema,
  deviceKey: deviceKeySchema,
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

/** In the order the assistant asks. */
export const registrationSchema = z.object({
  fullName: filledText(100)
    .normalize("NFC")
    .refine(hasLetter, chatDelivery.nameWithoutLetter)
    .refine((name) => !passesForDispatcher(name), chatDelivery.nameOfDispatcher),
  phone: phoneSchema,
  licenceNo: filledText(50),
  licenceCategory: filledText(50),
  plate: filledText(30),
  vehicleType: filledText(100),
  ownership: ownershipSchema,
  login: loginSchema,
  password: passwordSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const registrationReceiptSchema = z.object({ approval: z.literal("pending") });
