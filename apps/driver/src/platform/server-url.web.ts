/** The server that serves the page is the one it talks to. */
export const serverUrl: string = window.location.origin;
