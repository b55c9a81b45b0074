export * from "./archive";
export * from "./createOpenMeteoClient";
export * from "./forecast";
export * from "./geocoding";
export * from "./response";
