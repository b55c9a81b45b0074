export * from "./GarmentRow";
