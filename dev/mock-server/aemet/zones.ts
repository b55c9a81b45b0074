import { getCity } from "../cities";

const HALF_SIDE_DEG = 0.25;

export interface MockZone {
  code: string;
  name: string;
  /** A square around the city, as `lat,lon` pairs. */
  polygon: string;
  timezone: string;
}

function buildZone(code: string, name: string, cityName: string, lonOffset = 0): MockZone {
  const { lat, lon, timezone } = getCity(cityName);
  const [south, north] = [lat - HALF_SIDE_DEG, lat + HALF_SIDE_DEG].map((value) => value.toFixed(2));
  const [west, east] = [lon - HALF_SIDE_DEG, lon + HALF_SIDE_DEG].map((value) =>
    (value + lonOffset).toFixed(2),
  );
  const polygon = `${south},${west} ${north},${west} ${north},${east} ${south},${east} ${south},${west}`;
  return { code, name, polygon, timezone };
}

/** As in AEMET's own outlines, Cádiz and A Coruña lie only inside their sea zones. */
export const ZONES = [
  buildZone("614102", "Campiña sevillana", "Sevilla"),
  buildZone("611103", "Litoral gaditano", "Cádiz", 0.3),
  buildZone("611103C", "Costa - Litoral gaditano", "Cádiz", -0.2),
  buildZone("612902", "Ronda", "Ronda"),
  buildZone("659001", "Norte de Gran Canaria", "Las Palmas de Gran Canaria"),
  buildZone("690804", "Litoral de Barcelona", "Barcelona"),
  buildZone("711501", "Noroeste de A Coruña", "A Coruña", 0.3),
  buildZone("711501C", "Costa - Noroeste de A Coruña", "A Coruña", -0.2),
  buildZone("722802", "Metropolitana y Henares", "Madrid"),
  buildZone("733005", "Campo de Cartagena y Mazarrón", "Cartagena"),
  buildZone("754802", "Bizkaia interior", "Bilbao"),
  buildZone("774602", "Litoral norte de Valencia", "Valencia"),
];
