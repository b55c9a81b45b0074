export * from "./SkyNowScreen";
export * from "./SkyCompassScreen";
export * from "./SkyCard";
