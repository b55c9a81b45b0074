export * from "./NoSavedPlacesCard";
export * from "./PlaceRow";
