import { createElement } from "react";
import { Platform } from "react-native";
import type { Adapters } from "@/types";
import { registerApp } from "../registerApp";
import { applyDevState } from "./applyDevState";
import { updateDevState } from "./devState";
import { DevMenu } from "./menu/DevMenu";

/* eslint-disable @typescript-eslint/no-require-imports -- native modules throw when a browser evaluates them */
const deviceAdapters: Omit<Adapters, "network"> =
  Platform.OS === "web"
    ? require("./browser").createBrowserAdapters()
    : require("./createPhoneAdapters").createPhoneAdapters();

// The mock server outlives a reload of the app, so its switches are reset to the app's.
void updateDevState({});

registerApp(applyDevState(deviceAdapters), createElement(DevMenu));
