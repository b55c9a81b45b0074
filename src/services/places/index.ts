export * from "./createCurrentLocationService";
export * from "./createPlaceService";
export * from "./PlaceError";
export * from "./searchPlaces";
export * from "./subscribeToSiteRemovals";
export * from "./tables";
