export * from "./useApiKeyAction";
export * from "./useApiKeyState";
