export * from "./advice";
export * from "./feedback";
export * from "./outfit";
export * from "./periods";
export * from "./rainAdvice";
