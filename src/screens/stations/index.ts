export * from "./StationCard";
