export * from "./grid";
export * from "./isCoveredByMarker";
export * from "./layerGeometry";
export * from "./layers";
export * from "./mercator";
export * from "./summarizeLayer";
