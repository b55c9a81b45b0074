export * from "./columns";
export * from "./createStore";
export * from "./defineTable";
export * from "./keys";
export * from "./StorageError";
