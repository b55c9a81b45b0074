export * from "./MoonDisc";
