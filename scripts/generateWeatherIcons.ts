import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import type { WeatherIconName } from "@/domain/forecast";
import { colors } from "@/theme";

// Renders Meteocons (MIT, Bas Milius) to PNG files, which lists and widgets draw faster than SVG.
const SOURCE_DIRECTORY = "node_modules/@meteocons/svg-static/fill";
const OUTPUT_DIRECTORY = "assets/weather";
const ICON_SIZE_PX = 216;

const METEOCON_NAMES: Record<WeatherIconName, string> = {
  clear: "clear-day",
  clearNight: "clear-night",
  mostlyClear: "mostly-clear-day",
  mostlyClearNight: "mostly-clear-night",
  partlyCloudy: "partly-cloudy-day",
  partlyCloudyNight: "partly-cloudy-night",
  overcast: "overcast",
  fog: "fog",
  drizzle: "drizzle",
  showers: "partly-cloudy-day-rain",
  showersNight: "partly-cloudy-night-rain",
  rain: "rain",
  heavyRain: "overcast-rain",
  freezingRain: "sleet",
  snow: "snow",
  thunderstorm: "thunderstorms-rain",
  unknown: "thermometer",
};

/** The original snowflakes are thin and blue, so they look like drizzle in a list, and one overlaps the cloud. */
function emphasizeSnowflakes(svg: string): string {
  return svg
    .replace('fill="#86C3DB" transform="translate(0, 0)"', 'fill="#86C3DB" transform="translate(0, 16)"')
    .replaceAll('fill="#86C3DB"', `fill="${colors.primary}" stroke="${colors.primary}"`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [iconName, meteoconName] of Object.entries(METEOCON_NAMES)) {
  const svg = readFileSync(`${SOURCE_DIRECTORY}/${meteoconName}.svg`, "utf8")
    .replace('viewBox="0 0 128 128"', 'viewBox="10 10 108 108"')
    // The original raindrops are too dark for a black canvas.
    .replaceAll("#0A5AD4", colors.cyan);
  const image = new Resvg(iconName === "snow" ? emphasizeSnowflakes(svg) : svg, {
    fitTo: { mode: "width", value: ICON_SIZE_PX },
    font: { loadSystemFonts: false },
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/${iconName}.png`, image.render().asPng());
}
