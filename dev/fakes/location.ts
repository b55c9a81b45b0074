import type { Coordinates, LocationAdapter, PermissionStatus } from "@/types";
import { findNearestCity, getCity } from "../mock-server/cities";

const ADDRESS_RADIUS_KM = 50;

export interface FakeLocation extends LocationAdapter {
  /** The current status, and the user's answer to a prompt. */
  permission: PermissionStatus;
  /** Null makes `getPosition` fail, as with location services off. */
  position: Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: "granted",
    position: getCity("Sevilla"),
    getPermission: async () => location.permission,
    requestPermission: async () => location.permission,
    async getPosition() {
      if (!location.position) throw new Error("position is null");
      return location.position;
    },
    async reverseGeocode(coordinates) {
      const city = findNearestCity(coordinates, ADDRESS_RADIUS_KM);
      return city && { ...city, countryName: null };
    },
  };
  return location;
}
