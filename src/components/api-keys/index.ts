export * from "./ApiKeyInstructions";
export * from "./ApiKeyRow";
export * from "./ApiKeyStatus";
