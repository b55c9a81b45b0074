export * from "./useMapLayer";
export * from "./useSettledCamera";
