import type { ReactNode } from "react";
import { Image } from "react-native";
import { getWeatherIconName } from "@/domain/forecast";
import type { SkyState } from "@/types";
import { WEATHER_ICON_ASSETS } from "./weatherIconAssets";

interface WeatherIconProps {
  skyState: SkyState | null;
  isDay?: boolean;
  size: number;
}

export function WeatherIcon({ skyState, isDay = true, size }: WeatherIconProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={WEATHER_ICON_ASSETS[getWeatherIconName(skyState, isDay)]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
