export * from "./observations";
export * from "./subscriptions";
export * from "./vigilance";
