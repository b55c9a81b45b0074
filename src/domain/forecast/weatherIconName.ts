import type { SkyState } from "@/types";

const STATES_WITH_NIGHT_ICON = ["clear", "mostlyClear", "partlyCloudy", "showers"] as const;

export type WeatherIconName = SkyState | `${(typeof STATES_WITH_NIGHT_ICON)[number]}Night` | "unknown";

/** Returns the file name, without its extension, of the icon in assets/weather. */
export function getWeatherIconName(skyState: SkyState | null, isDay: boolean): WeatherIconName {
  const stateWithNightIcon = STATES_WITH_NIGHT_ICON.find((state) => state === skyState);
  return stateWithNightIcon && !isDay ? `${stateWithNightIcon}Night` : (skyState ?? "unknown");
}
