export * from "./useApiKeyState";
