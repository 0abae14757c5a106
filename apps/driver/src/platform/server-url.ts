/** From the build's settings. Empty when the build was given none, which stops the app at its start. */
export const serverUrl: string = String(process.env.EXPO_PUBLIC_SERVER_URL ?? "")
  .trim()
  .replace(/\/+$/, "");
