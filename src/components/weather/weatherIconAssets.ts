import type { WeatherIconName } from "@/domain/forecast";
import clear from "../../../assets/weather/clear.png";
import clearNight from "../../../assets/weather/clearNight.png";
import drizzle from "../../../assets/weather/drizzle.png";
import fog from "../../../assets/weather/fog.png";
import freezingRain from "../../../assets/weather/freezingRain.png";
import heavyRain from "../../../assets/weather/heavyRain.png";
import mostlyClear from "../../../assets/weather/mostlyClear.png";
import mostlyClearNight from "../../../assets/weather/mostlyClearNight.png";
import overcast from "../../../assets/weather/overcast.png";
import partlyCloudy from "../../../assets/weather/partlyCloudy.png";
import partlyCloudyNight from "../../../assets/weather/partlyCloudyNight.png";
import rain from "../../../assets/weather/rain.png";
import showers from "../../../assets/weather/showers.png";
import showersNight from "../../../assets/weather/showersNight.png";
import snow from "../../../assets/weather/snow.png";
import thunderstorm from "../../../assets/weather/thunderstorm.png";
import unknown from "../../../assets/weather/unknown.png";

export const WEATHER_ICON_ASSETS: Record<WeatherIconName, number> = {
  clear,
  clearNight,
  mostlyClear,
  mostlyClearNight,
  partlyCloudy,
  partlyCloudyNight,
  overcast,
  fog,
  drizzle,
  showers,
  showersNight,
  rain,
  heavyRain,
  freezingRain,
  snow,
  thunderstorm,
  unknown,
};
