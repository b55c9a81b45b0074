export * from "./checkOpenAqKey";
export * from "./createOpenAqClient";
export * from "./responses";
