export * from "./clock";
export * from "./driving";
export * from "./locator";
export * from "./network";
export * from "./phone";
export * from "./storage";
