export * from "./createOpenAqClient";
export * from "./responses";
