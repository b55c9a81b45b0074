export * from "./coverage";
export * from "./departments";
export * from "./mergeNotices";
export * from "./notifiedWindows";
export * from "./periods";
export * from "./status";
export * from "./zones";
