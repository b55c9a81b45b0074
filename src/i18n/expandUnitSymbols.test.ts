import { expandUnitSymbols } from "./expandUnitSymbols";

test.each([
  ["en", "Precipitation: 30 mm.", "Precipitation: 30 millimetres."],
  ["en", "Maximum temperature: 40 ºC.", "Maximum temperature: 40 degrees Celsius."],
  ["en", "Visibility: 200 m.", "Visibility: 200 metres."],
  ["es", "De 51 a 60 km/h y olas de 4 metros.", "De 51 a 60 kilómetros por hora y olas de 4 metros."],
] as const)("in %s, %j is spoken as %j", (language, text, expected) => {
  expect(expandUnitSymbols(text, language)).toBe(expected);
});
