import type { Coordinates, IsoDate } from "@/types";
import { POLLUTANTS, type Pollutant } from "@/types/airQuality";
import { CITIES, type City } from "../cities";

const KM_PER_DEGREE = 111.2;

export interface MockParameter {
  id: number;
  name: Pollutant;
  units: string;
}

/** OpenAQ has one parameter per pollutant and unit. */
export const PARAMETERS: MockParameter[] = [
  { id: 1, name: "pm10", units: "µg/m³" },
  { id: 2, name: "pm25", units: "µg/m³" },
  { id: 3, name: "o3", units: "µg/m³" },
  { id: 4, name: "co", units: "µg/m³" },
  { id: 5, name: "no2", units: "µg/m³" },
  { id: 6, name: "so2", units: "µg/m³" },
  { id: 7, name: "no2", units: "ppm" },
  { id: 8, name: "co", units: "ppm" },
  { id: 9, name: "so2", units: "ppm" },
  { id: 10, name: "o3", units: "ppm" },
];

interface StationTemplate {
  nameSuffix: string;
  distanceKm: number;
  firstDate: IsoDate;
  /** Absent while the station is open. */
  closingDate?: IsoDate;
  pollutants: readonly Pollutant[];
  /** The share of hours that it reports, from 0 to 1. */
  coverage: number;
}

/** Every city has these stations. In id order, which is not distance order; Park is the one to choose. */
const STATION_TEMPLATES: StationTemplate[] = [
  { nameSuffix: "North", distanceKm: 14, firstDate: "2016-11-17", pollutants: POLLUTANTS, coverage: 0.98 },
  {
    nameSuffix: "Park",
    distanceKm: 4,
    firstDate: "2016-11-17",
    pollutants: ["pm25", "pm10", "o3", "no2"],
    coverage: 0.96,
  },
  {
    nameSuffix: "Centre",
    distanceKm: 0.5,
    firstDate: "2016-11-17",
    closingDate: "2017-06-30",
    pollutants: POLLUTANTS,
    coverage: 0.98,
  },
  { nameSuffix: "Ring Road", distanceKm: 2, firstDate: "2019-03-01", pollutants: ["no2"], coverage: 0.4 },
];

export interface MockStation extends StationTemplate, Coordinates {
  id: number;
  city: City;
  sensors: { id: number; parameter: MockParameter }[];
}

/** Stations in the United States report gases in ppm. */
function getSensorUnits(pollutant: Pollutant, city: City): string {
  return city.countryCode === "US" && !pollutant.startsWith("pm") ? "ppm" : "µg/m³";
}

export const STATIONS: MockStation[] = CITIES.flatMap(
  (city, cityIndex) =>
    STATION_TEMPLATES.map((template, templateIndex) => {
      const id = (cityIndex + 1) * 10 + templateIndex;
      const parameters = PARAMETERS.filter(
        ({ name, units }) => template.pollutants.includes(name) && units === getSensorUnits(name, city),
      );
      return {
        ...template,
        id,
        city,
        lat: city.lat + template.distanceKm / KM_PER_DEGREE,
        lon: city.lon,
        sensors: parameters.map((parameter) => ({ id: id * 100 + parameter.id, parameter })),
      };
    }),
  // A town without an airport has no station either, which gives the "no station nearby" state.
).filter(({ city }) => city.icaoId !== "");
