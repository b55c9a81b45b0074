import { findNationalProvider } from "./coverage";
import { findDepartment, searchDepartments } from "./departments";

test.each([
  ["01000", "01"],
  ["75001 CEDEX 01", "75"],
  ["20000", "2A"],
  ["20137", "2A"],
  ["20200", "2B"],
  ["20600", "2B"],
  ["97400", undefined],
])("postcode %s is in département %s", (postalCode, expected) => {
  expect(findDepartment({ postalCode, district: null })?.code).toBe(expected);
});

test.each([
  ["Pyrenees Orientales", "66"],
  ["Côte-d'Or", "21"],
  ["Département de l'Aude", "11"],
  ["Département des Deux-Sèvres", "79"],
  ["Loire", "42"],
  ["Occitanie", undefined],
])("district %s without a postcode is département %s", (district, expected) => {
  expect(findDepartment({ postalCode: null, district })?.code).toBe(expected);
});

test.each([" herault ", "34", "34 000"])("searching for %j finds Hérault", (query) => {
  expect(searchDepartments(query)).toEqual([{ code: "34", name: "Hérault" }]);
});

test.each([
  ["Ajaccio", "france", "FR", 41.92, 8.74],
  ["Las Palmas", "spain", "ES", 28.1, -15.42],
  ["Réunion", null, "FR", -20.88, 55.45],
  ["Saint-Pierre", null, "FR", 46.78, -56.18],
  ["Brussels", null, "BE", 50.85, 4.35],
])("the national provider of %s is %s", (_name, expected, countryCode, lat, lon) => {
  expect(findNationalProvider({ countryCode, lat, lon })).toBe(expected);
});
