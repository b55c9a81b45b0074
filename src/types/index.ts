export type * from "./adapters";
export * from "./common";
export * from "./forecast";
export type * from "./navigation";
export * from "./place";
export * from "./providers";
export * from "./settings";
