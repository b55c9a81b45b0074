import { OPEN_METEO_LICENCE_URL } from "./providers";

export const DATA_CREDITS = [
  { id: "openMeteo", name: "Open-Meteo.com", licence: "CC BY 4.0", url: OPEN_METEO_LICENCE_URL },
  {
    id: "c3s",
    name: "Copernicus Climate Change Service",
    licence: null,
    url: "https://climate.copernicus.eu",
  },
  {
    id: "cams",
    name: "Copernicus Atmosphere Monitoring Service",
    licence: null,
    url: "https://atmosphere.copernicus.eu",
  },
  { id: "geoNames", name: "GeoNames", licence: "CC BY 4.0", url: "https://www.geonames.org" },
  { id: "noaa", name: "NOAA Aviation Weather Center", licence: null, url: "https://aviationweather.gov" },
  { id: "aemet", name: "© AEMET", licence: null, url: "https://www.aemet.es/es/nota_legal" },
  { id: "meteoFrance", name: "Météo-France", licence: "Licence Ouverte 2.0", url: "https://meteofrance.com" },
  { id: "openaq", name: "OpenAQ", licence: null, url: "https://openaq.org" },
] as const;

export const ARTWORK_CREDITS = [
  { id: "meteocons", name: "Meteocons", licence: "MIT", url: "https://github.com/basmilius/meteocons" },
  { id: "lucide", name: "Lucide", licence: "ISC", url: "https://lucide.dev/license" },
  {
    id: "materialDesignIcons",
    name: "Material Design Icons",
    licence: "Apache 2.0",
    url: "https://pictogrammers.com/docs/general/license/",
  },
  { id: "poppins", name: "Poppins", licence: "SIL OFL 1.1", url: "https://github.com/itfoundry/Poppins" },
  {
    id: "d3Celestial",
    name: "d3-celestial",
    licence: "BSD 3-Clause",
    url: "https://github.com/ofrohn/d3-celestial",
  },
  {
    id: "astronomyEngine",
    name: "Astronomy Engine",
    licence: "MIT",
    url: "https://github.com/cosinekitty/astronomy",
  },
] as const;

export type Credit = (typeof DATA_CREDITS | typeof ARTWORK_CREDITS)[number];
