export * from "./caller";
export * from "./database";
export * from "./dispatcher";
export * from "./driver";
export * from "./samples";
export * from "./server";
export * from "./socket";
export * from "./chat";
