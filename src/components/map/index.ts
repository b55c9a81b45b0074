export * from "./buildLayerShapes";
export * from "./describeLayerSummary";
export * from "./LayerLegend";
export * from "./LayerPicker";
export * from "./Timeline";
