export * from "./subscriptions";
