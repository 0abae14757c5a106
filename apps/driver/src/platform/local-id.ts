import { getRandomValues } from "expo-crypto";
import { customRandom, urlAlphabet } from "nanoid";

const LENGTH = 21;

/** Names what never leaves the phone. nanoid's own source of randomness is a global that Hermes lacks. */
export const newLocalId: (length?: number) => string = customRandom(urlAlphabet, LENGTH, (size) =>
  getRandomValues(new Uint8Array(size)),
);
