import { range } from "d3-array";
import { HOUR_MS, roundTo } from "@/utils";
import { createSimulator } from "../simulation/createSimulator";
import type { MockRequest } from "../types";

const REPORTED_HOUR_COUNT = 12;

/** Nearer to Sevilla than any other station, and without a thermometer. */
const RAIN_GAUGE = { idema: "5787X", ubi: "SEVILLA  PLUVIÓMETRO", lat: 37.383, lon: -5.975, alt: 11 };

const STATIONS = [
  RAIN_GAUGE,
  { idema: "5790Y", ubi: "SEVILLA  NERVIÓN", lat: 37.372, lon: -5.948, alt: 14 },
  { idema: "3195", ubi: "MADRID RETIRO", lat: 40.4118, lon: -3.6781, alt: 667 },
  { idema: "0201D", ubi: "BARCELONA  PORT OLÍMPIC", lat: 41.3906, lon: 2.2, alt: 6 },
  { idema: "8416Y", ubi: "VALÈNCIA  VIVERS", lat: 39.4806, lon: -0.3664, alt: 11 },
  { idema: "5973", ubi: "CÁDIZ", lat: 36.4997, lon: -6.2578, alt: 2 },
  { idema: "7012C", ubi: "CARTAGENA", lat: 37.6011, lon: -0.9878, alt: 17 },
  { idema: "1387", ubi: "A CORUÑA", lat: 43.3658, lon: -8.4214, alt: 58 },
  { idema: "6032X", ubi: "SERRANÍA DE RONDA", lat: 36.71, lon: -5.12, alt: 1040 },
];

/** Lists the hourly rows of one station, or of all without `stationId`, oldest first. */
export function listObservationRows(
  request: Pick<MockRequest, "now" | "controls">,
  stationId?: string,
): object[] {
  const latestHour = Math.floor(request.now / HOUR_MS);
  return STATIONS.filter(({ idema }) => !stationId || idema === stationId).flatMap((station) => {
    const simulator = createSimulator({ ...station, elevationM: station.alt }, request);
    return range(latestHour - REPORTED_HOUR_COUNT + 1, latestHour + 1).map((hourIndex) => {
      const hour = simulator.getHour(hourIndex * HOUR_MS);
      const row = {
        ...station,
        fint: `${new Date(hourIndex * HOUR_MS).toISOString().slice(0, 19)}+0000`,
        prec: roundTo(hour.precipMm, 1),
      };
      if (station === RAIN_GAUGE) return row;
      return {
        ...row,
        ta: roundTo(hour.tempC, 1),
        hr: Math.round(hour.humidityPercent),
        vv: roundTo(hour.windKmh / 3.6, 1),
        dv: Math.round(hour.windDirectionDeg),
        pres_nmar: roundTo(hour.pressureHPa, 1),
      };
    });
  });
}
