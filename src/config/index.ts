export * from "./limits";
export * from "./providers";
