/** Control characters could move the cursor or retitle the window, and direction marks could reorder a line. */
const NOT_PLAIN_TEXT = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

export const asOneLine = (line: string): string => line.replace(NOT_PLAIN_TEXT, " ");

/** Prints one line. Whatever a driver typed or a file held stays plain text in it. */
export const print = (line = ""): void => console.log(asOneLine(line));
