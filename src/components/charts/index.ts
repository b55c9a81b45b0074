export * from "./AudioGraphButton";
export * from "./ChartCard";
export type * from "./chartModel";
