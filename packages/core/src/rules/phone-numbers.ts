import { findPhoneNumbersInText, parsePhoneNumberFromString } from "libphonenumber-js/min";

export interface FoundPhoneNumber {
  startsAt: number;
  endsAt: number;
  /** In E.164: a plus sign and digits. */
  number: string;
}

/** Without a country code, anything shorter is more often a weight, a reading or a date. */
const FEWEST_NATIONAL_DIGITS = 9;

/** A number without a country code is read as one of the country of `ownPhone`. */
export function findPhoneNumbers(text: string, ownPhone: string): FoundPhoneNumber[] {
  const defaultCountry = parsePhoneNumberFromString(ownPhone)?.country;
  return findPhoneNumbersInText(text, { defaultCountry }).flatMap(
    ({ startsAt, endsAt, number: { number } }) => {
      const written = text.slice(startsAt, endsAt);
      const isLikely = written.includes("+") || written.replace(/\D/g, "").length >= FEWEST_NATIONAL_DIGITS;
      return isLikely ? { startsAt, endsAt, number } : [];
    },
  );
}
