export * from "./RootNavigator";
