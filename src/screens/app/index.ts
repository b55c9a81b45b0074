export * from "./FailureScreen";
export * from "./FailureToasts";
