export * from "./useWidgets";
