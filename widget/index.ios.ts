export { createIosWidgetAdapter as createWidgetAdapter } from "./ios/createIosWidgetAdapter";
