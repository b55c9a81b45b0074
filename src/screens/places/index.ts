export * from "./PlacesScreen";
