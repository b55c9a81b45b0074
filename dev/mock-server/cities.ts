import { least } from "d3-array";
import { csvParse } from "d3-dsv";
import type { Coordinates } from "@/types";
import { computeDistanceKm } from "@/utils";

export interface City extends Coordinates {
  name: string;
  searchNames: string[];
  elevationM: number;
  timezone: string;
  countryCode: string;
  region: string;
  district: string;
  postalCode: string;
  /** Empty for a city without an airport. */
  icaoId: string;
}

const CITY_TABLE = `names,lat,lon,elevationM,timezone,countryCode,icaoId,region,district,postalCode
Sevilla/Seville/Siviglia/Sevilha,37.3828,-5.9732,16,Europe/Madrid,ES,LEZL,Andalucía,Sevilla,41001
Madrid,40.4165,-3.7026,665,Europe/Madrid,ES,LEMD,Madrid,Madrid,28001
Barcelona,41.3888,2.159,15,Europe/Madrid,ES,LEBL,Catalunya,Barcelona,08001
Valencia,39.4739,-0.3797,15,Europe/Madrid,ES,LEVC,Comunitat Valenciana,Valencia,46001
Bilbao,43.2627,-2.9253,20,Europe/Madrid,ES,LEBB,Euskadi,Bizkaia,48001
Cádiz,36.5267,-6.2891,13,Europe/Madrid,ES,LERT,Andalucía,Cádiz,11001
Cartagena,37.6051,-0.9862,8,Europe/Madrid,ES,LELC,Murcia,Murcia,30201
A Coruña,43.3713,-8.396,22,Europe/Madrid,ES,LECO,Galicia,A Coruña,15001
Ronda,36.7423,-5.1671,723,Europe/Madrid,ES,,Andalucía,Málaga,29400
Las Palmas de Gran Canaria,28.1018,-15.4157,9,Atlantic/Canary,ES,GCLP,Canarias,Las Palmas,35001
Paris/Parigi,48.8534,2.3488,42,Europe/Paris,FR,LFPO,Île-de-France,Paris,75001
Marseille,43.297,5.3811,28,Europe/Paris,FR,LFML,Provence-Alpes-Côte d'Azur,Bouches-du-Rhône,13001
Lyon,45.7491,4.8479,173,Europe/Paris,FR,LFLY,Auvergne-Rhône-Alpes,Rhône,69001
Clermont-Ferrand,45.7797,3.0868,402,Europe/Paris,FR,LFLC,Auvergne-Rhône-Alpes,Puy-de-Dôme,63000
Perpignan,42.6976,2.8954,42,Europe/Paris,FR,LFMP,Occitanie,Pyrénées-Orientales,66000
Ajaccio,41.9189,8.7381,12,Europe/Paris,FR,LFKJ,Corse,Corse-du-Sud,20000
Chamonix-Mont-Blanc,45.9237,6.8693,1037,Europe/Paris,FR,,Auvergne-Rhône-Alpes,Haute-Savoie,74400
London/Londres/Londra,51.5085,-0.1257,25,Europe/London,GB,EGLC,England,,
Greenwich,51.48,0,12,Europe/London,GB,,England,,
Edinburgh,55.9521,-3.1965,66,Europe/London,GB,EGPH,Scotland,,
Dublin,53.3331,-6.2489,17,Europe/Dublin,IE,EIDW,Leinster,,
Lisboa/Lisbon/Lissabon,38.7251,-9.1498,68,Europe/Lisbon,PT,LPPT,Lisboa,,
Porto,41.1485,-8.611,94,Europe/Lisbon,PT,LPPR,Porto,,
Roma/Rome,41.8919,12.5113,54,Europe/Rome,IT,LIRA,Lazio,,
Milano/Mailand,45.4643,9.1895,127,Europe/Rome,IT,LIML,Lombardia,,
Berlin,52.5244,13.4105,43,Europe/Berlin,DE,EDDB,Berlin,,
München/Munich,48.1374,11.5755,524,Europe/Berlin,DE,EDDM,Bayern,,
Garmisch-Partenkirchen,47.4921,11.0958,705,Europe/Berlin,DE,,Bayern,,
Wien/Vienna,48.2085,16.3721,193,Europe/Vienna,AT,LOWW,Wien,,
Zürich,47.3667,8.55,429,Europe/Zurich,CH,LSZH,Zürich,,
Amsterdam,52.374,4.8897,0,Europe/Amsterdam,NL,EHAM,Noord-Holland,,
Stockholm,59.3294,18.0687,17,Europe/Stockholm,SE,ESSB,Stockholm,,
Tromsø,69.6489,18.9551,10,Europe/Oslo,NO,ENTC,Troms,,
Reykjavík,64.1355,-21.8954,37,Atlantic/Reykjavik,IS,BIRK,,,
Warszawa/Warsaw,52.2298,21.0118,113,Europe/Warsaw,PL,EPWA,Mazowieckie,,
Athens,37.9838,23.7278,70,Europe/Athens,GR,LGAV,Attica,,
Istanbul,41.0138,28.9497,39,Europe/Istanbul,TR,LTBA,Istanbul,,
Cairo,30.0626,31.2497,23,Africa/Cairo,EG,HECA,Cairo,,
Marrakesh,31.6342,-7.9999,458,Africa/Casablanca,MA,GMMX,Marrakesh-Safi,,
Lagos,6.4541,3.3947,11,Africa/Lagos,NG,DNMM,Lagos,,
Nairobi,-1.2833,36.8167,1684,Africa/Nairobi,KE,HKJK,Nairobi,,
Cape Town,-33.9258,18.4232,25,Africa/Johannesburg,ZA,FACT,Western Cape,,
Saint-Denis,-20.8823,55.4504,33,Indian/Reunion,RE,FMEE,La Réunion,La Réunion,97400
Dubai,25.0772,55.3093,24,Asia/Dubai,AE,OMDB,Dubai,,
Delhi,28.6519,77.2315,227,Asia/Kolkata,IN,VIDP,Delhi,,
Kathmandu,27.7017,85.3206,1296,Asia/Kathmandu,NP,VNKT,Bagmati,,
Bangkok,13.754,100.5014,4,Asia/Bangkok,TH,VTBD,Bangkok,,
Singapore,1.2897,103.8501,23,Asia/Singapore,SG,WSSS,,,
Beijing,39.9075,116.3972,49,Asia/Shanghai,CN,ZBAA,Beijing,,
Tokyo/Tokio,35.6895,139.6917,44,Asia/Tokyo,JP,RJTT,Tokyo,,
Sydney,-33.8679,151.2073,58,Australia/Sydney,AU,YSSY,New South Wales,,
Auckland,-36.8485,174.7635,26,Pacific/Auckland,NZ,NZAA,Auckland,,
Suva,-18.1368,178.4253,8,Pacific/Fiji,FJ,NFNA,Central,,
Honolulu,21.3069,-157.8583,5,Pacific/Honolulu,US,PHNL,Hawaii,,
Los Angeles,34.0522,-118.2437,89,America/Los_Angeles,US,KLAX,California,,
Chicago,41.85,-87.65,179,America/Chicago,US,KMDW,Illinois,,
New York/Nueva York,40.7143,-74.006,10,America/New_York,US,KLGA,New York,,
Paris,33.6609,-95.5555,183,America/Chicago,US,KPRX,Texas,,
Montréal,45.5088,-73.5878,36,America/Toronto,CA,CYUL,Québec,,
Ciudad de México/Mexico City,19.4285,-99.1277,2240,America/Mexico_City,MX,MMMX,,,
Bogotá,4.6097,-74.0818,2582,America/Bogota,CO,SKBO,,,
São Paulo,-23.5475,-46.6361,769,America/Sao_Paulo,BR,SBSP,São Paulo,,
Buenos Aires,-34.6131,-58.3772,31,America/Argentina/Buenos_Aires,AR,SABE,,,`;

type CityColumn = "names" | Exclude<keyof City, "name" | "searchNames">;

export const CITIES: City[] = csvParse<CityColumn>(CITY_TABLE).map(
  ({ names, lat, lon, elevationM, ...textFields }) => ({
    ...textFields,
    name: names.split("/")[0],
    searchNames: names.split("/"),
    lat: Number(lat),
    lon: Number(lon),
    elevationM: Number(elevationM),
  }),
);

export function getCity(name: string): City {
  const city = CITIES.find((candidate) => candidate.name === name);
  if (!city) throw new RangeError(`name must be a city in CITIES, received "${name}"`);
  return city;
}

export function findNearestCity(coordinates: Coordinates, maxDistanceKm: number): City | null {
  const nearest = least(CITIES, (city: City) => computeDistanceKm(city, coordinates));
  return nearest && computeDistanceKm(nearest, coordinates) <= maxDistanceKm ? nearest : null;
}
