export * from "./useClothingFeedback";
