import { createNativeAdapters } from "@/adapters";
import { registerApp } from "./registerApp";
import { createWidgetAdapter } from "./widget";

registerApp({ ...createNativeAdapters(), widgets: createWidgetAdapter() });
