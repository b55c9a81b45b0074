import { readFileSync, writeFileSync } from "node:fs";
import { ascending, least } from "d3-array";
import { geoCentroid, geoDistance } from "d3-geo";
import { roundTo } from "@/utils";

// Usage: npx tsx scripts/generateStarCatalogue.ts
const OUTPUT_PATH = "src/domain/sky/starCatalogue.generated.json";
const FAINTEST_MAGNITUDE = 4.5;

/** A constellation is recognisable once this many of its stars are visible. */
const RECOGNISABLE_STAR_COUNT = 3;

/** The 21 brightest stars, Castor and Polaris. */
const HIPPARCOS_NUMBERS = {
  sirius: 32349,
  canopus: 30438,
  arcturus: 69673,
  alphaCentauri: 71683,
  vega: 91262,
  capella: 24608,
  rigel: 24436,
  procyon: 37279,
  achernar: 7588,
  betelgeuse: 27989,
  hadar: 68702,
  altair: 97649,
  acrux: 60718,
  aldebaran: 21421,
  spica: 65474,
  antares: 80763,
  pollux: 37826,
  fomalhaut: 113368,
  mimosa: 62434,
  deneb: 102098,
  regulus: 49669,
  castor: 36850,
  polaris: 11767,
};

/** The constellations that the app names, by IAU abbreviation. The others are only drawn. */
const CONSTELLATION_IDS: Partial<Record<string, string>> = {
  And: "andromeda",
  Aql: "aquila",
  Aqr: "aquarius",
  Ari: "aries",
  Aur: "auriga",
  Boo: "bootes",
  Cap: "capricornus",
  Car: "carina",
  Cas: "cassiopeia",
  Cen: "centaurus",
  Cep: "cepheus",
  CMa: "canisMajor",
  Cnc: "cancer",
  CrB: "coronaBorealis",
  Cru: "crux",
  Cyg: "cygnus",
  Dra: "draco",
  Gem: "gemini",
  Gru: "grus",
  Her: "hercules",
  Leo: "leo",
  Lib: "libra",
  Lyr: "lyra",
  Oph: "ophiuchus",
  Ori: "orion",
  Peg: "pegasus",
  Per: "perseus",
  Psc: "pisces",
  Sco: "scorpius",
  Sgr: "sagittarius",
  Tau: "taurus",
  UMa: "ursaMajor",
  UMi: "ursaMinor",
  Vel: "vela",
  Vir: "virgo",
};

/** J2000 right ascension and declination, in degrees. */
type Point = [number, number];

interface StarFeature {
  id: number;
  properties: { mag: number; bv: string };
  geometry: { coordinates: Point };
}

interface FigureFeature {
  id: string;
  geometry: { coordinates: Point[][] };
}

function readPackageFile(relativePath: string): string {
  return readFileSync(require.resolve(`d3-celestial/${relativePath}`), "utf8");
}

const stars: StarFeature[] = JSON.parse(readPackageFile("data/stars.6.json")).features;
const figures: FigureFeature[] = JSON.parse(readPackageFile("data/constellations.lines.json")).features;

function roundPoint(point: Point, decimalCount: number): number[] {
  return point.map((degrees) => roundTo(degrees, decimalCount));
}

function buildNamedStar(hipparcosNumber: number): object {
  const star = stars.find(({ id }) => id === hipparcosNumber);
  if (!star) throw new Error(`hipparcosNumber ${hipparcosNumber} is not in stars.6.json`);
  const { mag, bv } = star.properties;
  return { point: star.geometry.coordinates, magnitude: mag, colorIndex: Number(bv) };
}

function buildConstellation({ geometry }: FigureFeature): object {
  const vertices = geometry.coordinates.flat();
  const memberStars = new Set(
    vertices.map((vertex) =>
      least(stars, (star: StarFeature) => geoDistance(star.geometry.coordinates, vertex)),
    ),
  );
  const magnitudes = [...memberStars].map((star) => star?.properties.mag).sort(ascending);
  return {
    point: roundPoint(geoCentroid({ type: "MultiLineString", coordinates: geometry.coordinates }), 2),
    magnitude: magnitudes[RECOGNISABLE_STAR_COUNT - 1],
  };
}

const catalogue = {
  licence: readPackageFile("LICENSE"),
  namedStars: Object.fromEntries(
    Object.entries(HIPPARCOS_NUMBERS).map(([id, hipparcosNumber]) => [id, buildNamedStar(hipparcosNumber)]),
  ),
  constellations: Object.fromEntries(
    figures
      .filter(({ id }) => id in CONSTELLATION_IDS)
      .map((figure) => [CONSTELLATION_IDS[figure.id], buildConstellation(figure)]),
  ),
  stars: stars
    .filter(({ properties }) => properties.mag <= FAINTEST_MAGNITUDE)
    .map(({ geometry, properties }) => [...roundPoint(geometry.coordinates, 2), roundTo(properties.mag, 1)]),
  figures: figures.map(({ id, geometry }) => ({
    constellationId: CONSTELLATION_IDS[id] ?? null,
    lines: geometry.coordinates.map((line) => line.map((point) => roundPoint(point, 2))),
  })),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue)}\n`);
