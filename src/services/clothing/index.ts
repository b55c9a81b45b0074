export * from "./createClothingService";
export * from "./tables";
