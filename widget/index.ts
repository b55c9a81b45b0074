// iOS resolves index.ios.ts instead, so each platform bundles only its own widget library.
export { createAndroidWidgetAdapter as createWidgetAdapter } from "./android/createAndroidWidgetAdapter";
