// What a broken rule says, in the form and in the server's refusal alike.
import { LIMITS } from "../limits";
import { formatKg, formatKm, formatNumber } from "./format";

export const rules = {
  number: {
    negative: "This can’t be negative. Remove the minus sign.",
    strayCharacter: (character: string): string => `“${character}” is not a digit. Use digits only.`,
    tooManyDecimals: "Use at most one digit after the decimal mark, or three after a thousands mark.",
    unclearSeparators: "The commas, dots or spaces are unclear here. Type the number without them.",
  },
  weight: {
    blank: "Enter the weight in kilograms.",
    zero: "The weight must be more than 0 kg.",
    tooHeavy: `The weight can be at most ${formatKg(LIMITS.weightKg)}.`,
    tooPrecise: "The weight can have at most one decimal place.",
  },
  waybill: {
    blank: "Enter the waybill number.",
    tooLong: `A waybill number has at most ${LIMITS.waybillChars} characters.`,
    strayCharacter: (character: string): string =>
      `${/\s/.test(character) ? "A space" : `“${character}”`} is not allowed. Use letters, digits, “-” and “/”.`,
  },
  odometer: {
    blank: "Enter the odometer reading.",
    notWhole: "Enter whole kilometres, without the tenths.",
    tooHigh: `The odometer can be at most ${formatKm(LIMITS.odometerKm)}.`,
    belowLast: (lastKm: number): string => `This is below the vehicle’s last reading, ${formatKm(lastKm)}.`,
  },
  fuel: {
    blank: "Enter the fuel level.",
    notWhole: "Enter a whole percentage.",
    outOfRange: "The fuel level must be between 0 and 100%.",
  },
  photos: {
    missing: "Add at least one photo of the cargo or waybill.",
    tooMany: `A report takes at most ${LIMITS.photosPerReport} photos.`,
    repeated: "The same photo is attached twice.",
  },
  point: {
    missing: "This status needs the point it is reported at.",
    halfPosition: "A position needs both latitude and longitude.",
  },
  text: {
    blank: "This can’t be empty.",
    tooLong: (max: number): string => `Use at most ${formatNumber(max)} characters.`,
    unstorable: "This holds a character that can’t be stored. Type it again.",
  },
  phone:
    "Give the number in international format, starting with + and the country code, like +48 601 234 567.",
  login: "A login has 4 to 32 characters.",
  password: "A password needs at least 8 characters, and at least one of them must be a digit.",
  ownership: "Choose own, rented or employer.",
};
