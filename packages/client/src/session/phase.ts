import type { SessionState } from "./types";

export const isStoreOpen = ({ phase }: SessionState): boolean =>
  phase === "signed_in" || phase === "signed_out";
