export * from "./createSettingsService";
