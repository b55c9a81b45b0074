export * from "./keyAccess";
export * from "./keyText";
