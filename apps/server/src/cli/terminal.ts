/** Control characters could move the cursor or retitle the window, and direction marks could reorder a line. */
const NOT_PLAIN_TEXT = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

export const asOneLine = (line: string): string => line.replace(NOT_PLAIN_TEXT, " ");

/** Prints one line. Whatever a driver typed or a file held stays plain text in it. */
export const print = (line = ""): void => console.log(asOneLine(line));

/** Node leaves the message empty when every address of a host refused the connection. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Puts what was being done in front of the system's reason for a failure. */
export async function orFail<Result>(what: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    throw new Error(`${what}: ${reasonOf(cause)}`, { cause });
  }
}

export const warn = (line: string): void => console.error(asOneLine(`warning: ${line}`));

/** Unlike a throw, it lets a long list that was printed to a pipe drain before the program ends. */
export function fail(line: string): void {
  console.error(asOneLine(`error: ${line}`));
  process.exitCode = 1;
}
