import { findPhoneNumbers } from "@haulpost/core";
import { tokenize } from "linkifyjs";

export interface TextPiece {
  words: string;
  /** Always http, https, or tel with a plain number. Null for plain words. */
  href: string | null;
}

// Not a bare "gate.no", and no other scheme: a stranger's message must not open a file or another app.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

function splitAtPhoneNumbers(words: string, ownPhone: string): TextPiece[] {
  const pieces: TextPiece[] = [];
  let done = 0;
  for (const { startsAt, endsAt, number } of findPhoneNumbers(words, ownPhone)) {
    pieces.push(
      { words: words.slice(done, startsAt), href: null },
      { words: words.slice(startsAt, endsAt), href: `tel:${number}` },
    );
    done = endsAt;
  }
  return [...pieces, { words: words.slice(done), href: null }];
}

/** A message's text cut into links and the words between them. Joined, the pieces are the text. */
export function splitAtLinks(message: string, ownPhone: string): TextPiece[] {
  const pieces: TextPiece[] = [];
  let plain = "";
  for (const token of tokenize(message)) {
    const words = token.toString();
    const isAddress = token.t === "url" && token.isLink && WEB_ADDRESS.test(words);
    if (isAddress)
      pieces.push(...splitAtPhoneNumbers(plain, ownPhone), { words, href: token.toHref("https") });
    plain = isAddress ? "" : plain + words;
  }
  return [...pieces, ...splitAtPhoneNumbers(plain, ownPhone)];
}
