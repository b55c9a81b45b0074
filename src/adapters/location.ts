import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from "expo-location";
import type { LocationAdapter } from "@/types";
import { MINUTE_MS } from "@/utils";

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export const location: LocationAdapter = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },

  async reverseGeocode({ lat, lon }) {
    const address = (await reverseGeocodeAsync({ latitude: lat, longitude: lon })).at(0);
    const name = address?.city ?? address?.subregion ?? address?.region;
    if (!address || !name) return null;
    const { region, subregion, postalCode, country, isoCountryCode } = address;
    return {
      name,
      region,
      district: subregion,
      postalCode,
      countryName: country,
      countryCode: isoCountryCode,
    };
  },
};
