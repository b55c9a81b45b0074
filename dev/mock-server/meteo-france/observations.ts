import { MINUTE_MS, roundTo } from "@/utils";
import { createSimulator } from "../simulation/createSimulator";
import type { MockRequest } from "../types";

const READING_INTERVAL_MS = 6 * MINUTE_MS;

/** A station of the `ETENDU` pack measures neither wind nor pressure. */
const STATIONS = [
  { id: "75114001", name: "PARIS-MONTSOURIS", lat: 48.8217, lon: 2.3378, elevationM: 75, pack: "RADOME" },
  { id: "13055001", name: "MARSEILLE-OBS", lat: 43.3053, lon: 5.3967, elevationM: 75, pack: "ETENDU" },
  { id: "69123002", name: "LYON TÊTE D'OR", lat: 45.7728, lon: 4.8552, elevationM: 170, pack: "ETENDU" },
  { id: "66136001", name: "PERPIGNAN", lat: 42.7372, lon: 2.8728, elevationM: 42, pack: "RADOME" },
  { id: "20004003", name: "AJACCIO-LA PARATA", lat: 41.9083, lon: 8.5182, elevationM: 124, pack: "RADOME" },
  { id: "74056005", name: "LE TOUR_SAPC", lat: 46.0035, lon: 6.9468, elevationM: 1500, pack: "ETENDU" },
];

/** Starts with a byte order mark, and has one station without coordinates. */
export function buildStationList(): string {
  return [
    "\ufeffId_station;Id_omm;Nom_usuel;Latitude;Longitude;Altitude;Date_ouverture;Pack",
    "01089001;;AMBERIEU;;;;1934-01-01;RADOME",
    ...STATIONS.map(({ id, name, lat, lon, elevationM, pack }) =>
      [id, "", name, lat, lon, elevationM, "1990-01-01", pack].join(";"),
    ),
  ].join("\n");
}

/** Lists the station's latest reading, or nothing for an unknown station. */
export function listObservationRows(request: MockRequest, stationId: string): object[] {
  const time = request.now - (request.now % READING_INTERVAL_MS) - READING_INTERVAL_MS;
  return STATIONS.filter(({ id }) => id === stationId).map((station) => {
    const hour = createSimulator(station, request).getHour(time);
    const hasAllSensors = station.pack === "RADOME";
    return {
      lat: station.lat,
      lon: station.lon,
      geo_id_insee: station.id,
      validity_time: new Date(time).toISOString().replace(".000", ""),
      t: roundTo(roundTo(hour.tempC, 1) + 273.15, 2),
      rr_per: roundTo(hour.precipMm / 10, 1),
      dd: hasAllSensors ? Math.round(hour.windDirectionDeg) : null,
      ff: hasAllSensors ? roundTo(hour.windKmh / 3.6, 1) : null,
      pmer: hasAllSensors ? Math.round(hour.pressureHPa * 10) * 10 : null,
    };
  });
}
