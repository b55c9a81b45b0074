import type { LatLng } from "react-native-maps";
import type { Coordinates } from "@/types";

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}
