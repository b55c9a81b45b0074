export * from "./grid";
export * from "./layerGeometry";
export * from "./layers";
export * from "./mercator";
export * from "./summarizeLayer";
