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
