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
/** The first has letters drawn in another order than they are stored. The second resembles the dispatcher's mark. */
const MISLEADING_CHARACTERS = /[\u202e🎧]/u;

/** Look-alikes are replaced first as well, since normalising turns some into letters of another shape. */
const asItLooks = (name: string): string =>
  toLatinLookAlikes(withoutMarks(toLatinLookAlikes(name))).toLowerCase();

const lettersOf = (name: string): string => name.replace(/\P{L}/gu, "");

/** A word, and the same less each letter in turn. Two words that differ by one typo have one of these in common. */
const shortenings = (word: string): string[] =>
  Array.from({ length: word.length + 1 }, (_, at) => word.slice(0, at) + word.slice(at + 1));

const NEAR_DISPATCHER = new Set(shortenings("dispatcher"));

const readsAsDispatcher = (word: string): boolean =>
  /d[iey]sp[ae](tch|cher)/.test(word) || shortenings(word).some((short) => NEAR_DISPATCHER.has(short));

export function passesForDispatcher(name: string): boolean {
  const words = LETTER_SUBSTITUTES.reduce(
    (spelt, [substitutes, letter]) => spelt.replace(substitutes, letter),
    asItLooks(name),
  )
    .replace(/(.)\1+/g, "$1")
    .split(/\P{L}+/u);
  return (
    MISLEADING_CHARACTERS.test(name) ||
    words.some(readsAsDispatcher) ||
    // Spread over several words it counts only from the start of one, or Gladys Petcher would be refused.
    words.some((_, at) => /^(dispatch|d[iey]sp[ae]tcher)/.test(words.slice(at).join(""))) ||
    /д[иіы][сc]п[еэe][тt]ч[еэe][рp]/.test(lettersOf(withoutMarks(name).toLowerCase()))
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
