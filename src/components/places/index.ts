export * from "./PlaceRow";
