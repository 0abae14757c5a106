// Numbers as people type them, in any country's habit. `parseFloat` would read "20,000" as 20.
import { rules } from "../text/rules";
import type { Parsed } from "./parsed";

// Arabic-Indic, Persian and full-width digits: each block starts at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const STRAY = /[^\d.,' ]/u;
const PLAIN_OR_GROUPED = /^(\d*|[1-9]\d*([.,' ])\d{3}(?:\2\d{3})*)(?:[.,](\d))?$/;

const refuse = (problem: string): Parsed<number> => ({ ok: false, problem });

/**
 * A separator is grouping when exactly three digits follow it and the number does not start with 0.
 * Before one last digit it is the decimal mark. Anything else is refused, never guessed.
 */
export function readTypedNumber(typed: string): Parsed<number> {
  const plain = typed
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\p{Cf}/gu, "")
    .replace(/[’\u066c]/g, "'")
    .replace(/\u066b/g, ",")
    .replace(/\s+/g, " ")
    .trim();
  if (/^[-−–]/.test(plain)) return refuse(rules.number.negative);
  const stray = STRAY.exec(plain)?.[0];
  if (stray !== undefined) return refuse(rules.number.strayCharacter(stray));

  const parts = PLAIN_OR_GROUPED.exec(plain);
  if (!parts || plain === "") {
    return refuse(
      /[.,]\d{2,}$/.test(plain) && !/[.,]\d{1,2}[.,]/.test(plain)
        ? rules.number.tooManyDecimals
        : rules.number.unclearSeparators,
    );
  }
  const [, whole = "", , tenths = "0"] = parts;
  return {
    ok: true,
    value: Math.min(Number(`${whole.replace(/\D/g, "")}.${tenths}`), Number.MAX_SAFE_INTEGER),
  };
}
