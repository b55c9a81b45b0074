import type { ReactNode } from "react";
import { ImageWidget } from "react-native-android-widget";
import { WEATHER_ICON_ASSETS } from "@/components/weather/weatherIconAssets";
import type { WeatherIconName } from "@/domain/forecast";

interface WeatherImageProps {
  iconName: string;
  size: number;
}

export function WeatherImage({ iconName, size }: WeatherImageProps): ReactNode {
  return (
    <ImageWidget
      image={WEATHER_ICON_ASSETS[iconName as WeatherIconName]}
      imageWidth={size}
      imageHeight={size}
      style={{ width: size, height: size }}
    />
  );
}
