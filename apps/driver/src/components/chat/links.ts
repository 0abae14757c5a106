import { tokenize } from "linkifyjs";

export interface TextPiece {
  words: string;
  /** Always http or https. Null for plain words. */
  href: string | null;
}

// Not a bare "gate.no", and no other scheme: a stranger's message must not open a file or another app.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/** A message's text cut into links and the words between them. Joined, the pieces are the text. */
export function splitAtLinks(message: string): TextPiece[] {
  return tokenize(message).map((token) => {
    const words = token.toString();
    const isLink = token.t === "url" && token.isLink && WEB_ADDRESS.test(words);
    return { words, href: isLink ? token.toHref("https") : null };
  });
}
