export * from "./ApiKeyError";
export * from "./createApiKeyService";
