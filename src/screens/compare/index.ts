export * from "./CompareScreen";
