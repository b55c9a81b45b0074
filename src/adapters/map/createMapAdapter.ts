import axios from "axios";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type { TileLayer } from "@/domain/map";
import type { Endpoints } from "@/types";
import type { MapAdapter } from "@/types/adapters/map";
import { GoogleMap } from "./GoogleMap";

/** Written by app.config.ts from the build's environment. */
interface MapBuildSettings {
  hasAndroidKey?: boolean;
  hasIosKey?: boolean;
  radarIndexUrl?: string;
  satelliteWmsUrl?: string;
  satelliteWmsLayer?: string;
}

function getBuildSettings(): MapBuildSettings {
  return Constants.expoConfig?.extra?.map ?? {};
}

export function createMapAdapter(): MapAdapter {
  return {
    isAvailable: () => getBuildSettings()[Platform.OS === "ios" ? "hasIosKey" : "hasAndroidKey"] ?? false,
    keepsShownFrames: Platform.OS === "android",
    MapView: GoogleMap,
  };
}

export function getTileEndpoints(): Pick<Endpoints, TileLayer> {
  const { radarIndexUrl, satelliteWmsUrl, satelliteWmsLayer } = getBuildSettings();
  return {
    radar: radarIndexUrl || null,
    satellite:
      satelliteWmsUrl && satelliteWmsLayer
        ? axios.getUri({ url: satelliteWmsUrl, params: { layers: satelliteWmsLayer } })
        : null,
  };
}
