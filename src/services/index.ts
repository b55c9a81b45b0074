export * from "./createServices";
export * from "./describeError";
