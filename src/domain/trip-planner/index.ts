export * from "./packing";
export * from "./weeks";
