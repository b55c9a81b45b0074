export * from "./useWarnings";
