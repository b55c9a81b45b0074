export * from "./columns";
export { sizeIndexTable, type ByteCounts } from "./createSizeIndex";
export * from "./createStore";
export * from "./defineTable";
export * from "./keys";
export * from "./StorageError";
