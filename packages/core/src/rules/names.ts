// How names are searched, which ones are allowed, and how two alike are told apart.
import { remove as toLatinLookAlikes } from "confusables";
import { chatDelivery } from "../text/chat-delivery";

/** Unicode does not split these into a letter and an accent. */
const STROKED_LETTERS: Record<string, string> = { Ł: "L", Ø: "O", Đ: "D" };

/**
 * Upper case, because it also unites ß with ss and ς with σ. Accents go, since many keyboards lack them.
 * The server stores these words, so a change here needs a migration.
 */
export function searchWords(name: string): string[] {
  const folded = name
    .normalize("NFKD")
    .toLowerCase()
    .toUpperCase()
    .replace(/[\u0300-\u036f\p{Cf}]/gu, "")
    .replace(/[ŁØĐ]/g, (letter) => STROKED_LETTERS[letter] ?? letter);
  return [...new Set(folded.match(/[\p{L}\p{M}\p{N}]+/gu))];
}

/** Every word of the query must start a word of the name. An empty query matches everything. */
export function matchesSearch(name: string, query: string): boolean {
  const words = searchWords(name);
  const prefixes = searchWords(query);
  if (prefixes.length === 0) return query.trim() === "";
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Accents, direction marks, and the Hangul fillers, which count as letters but draw nothing. */
const withoutMarks = (name: string): string =>
  name.normalize("NFKD").replace(/[\p{M}\p{Cf}\u115f\u1160]/gu, "");

export const hasLetter = (name: string): boolean => /\p{L}/u.test(withoutMarks(name));

const LETTER_SUBSTITUTES: readonly [RegExp, string][] = [
  [/[l1!|ꓲ]/g, "i"],
  [/[5$]/g, "s"],
  [/[4@]/g, "a"],
  [/[7+]/g, "t"],
  [/3/g, "e"],
];
/** With this character, letters are drawn in another order than they are stored. */
const RIGHT_TO_LEFT_OVERRIDE = "\u202e";

/** Look-alikes are replaced first as well, since normalising turns some into letters of another shape. */
const asItLooks = (name: string): string =>
  toLatinLookAlikes(withoutMarks(toLatinLookAlikes(name))).toLowerCase();

const lettersOf = (name: string): string => name.replace(/\P{L}/gu, "");

export function passesForDispatcher(name: string): boolean {
  const spelling = LETTER_SUBSTITUTES.reduce(
    (spelt, [substitutes, letter]) => spelt.replace(substitutes, letter),
    asItLooks(name),
  ).replace(/(.)\1+/g, "$1");
  return (
    name.includes(RIGHT_TO_LEFT_OVERRIDE) ||
    // Misspellings count only within a word, or Mercedes Pacheco would be refused.
    /\bd[iey]sp[ae](tch|cher)/.test(spelling) ||
    /d[iey]sp[ae]tcher/.test(lettersOf(spelling)) ||
    /д[иіы]сп[еэ]тч[еэ]р/.test(lettersOf(withoutMarks(name).toLowerCase()))
  );
}

/** The name that other drivers see. An account from before the rule may have one that is no longer allowed. */
export const chatName = (fullName: string): string =>
  hasLetter(fullName) && !passesForDispatcher(fullName) ? fullName : chatDelivery.unnamedDriver;

/** Names with the same key are too alike to tell apart at a glance. */
export const namesakeKey = (name: string): string => lettersOf(asItLooks(name)).replace(/l/g, "i");

/** The largest prime of five digits, so that every digit of an id changes the number. */
const DRIVER_NUMBERS = 99_991;

/** Tells namesakes apart. It comes from the id alone, so it gives nothing away and cannot be chosen. */
export function driverNumber(driverId: string): string {
  const digits = driverId.match(/[\da-f]/gi) ?? [];
  const number = digits.reduce((rest, digit) => (rest * 16 + parseInt(digit, 16)) % DRIVER_NUMBERS, 0);
  return `#${String(number).padStart(5, "0")}`;
}
