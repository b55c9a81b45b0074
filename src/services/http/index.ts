export * from "./createHttpClient";
export * from "./ProviderError";
export * from "./providerStatus";
export * from "./resolveRequestUrl";
