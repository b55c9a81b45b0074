export * from "./history";
export * from "./nearbyAirports";
export * from "./reports";
