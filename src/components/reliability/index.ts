export * from "./describeVerdict";
