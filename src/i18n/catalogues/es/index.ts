import airQuality from "./airQuality.json";
import alerts from "./alerts.json";
import clothing from "./clothing.json";
import common from "./common.json";
import compare from "./compare.json";
import forecast from "./forecast.json";
import format from "./format.json";
import history from "./history.json";
import map from "./map.json";
import onboarding from "./onboarding.json";
import places from "./places.json";
import privacy from "./privacy.json";
import reliability from "./reliability.json";
import settings from "./settings.json";
import sky from "./sky.json";
import stations from "./stations.json";
import today from "./today.json";
import useful from "./useful.json";
import widgets from "./widgets.json";

export const es = {
  airQuality,
  alerts,
  clothing,
  common,
  compare,
  forecast,
  format,
  history,
  map,
  onboarding,
  places,
  privacy,
  reliability,
  settings,
  sky,
  stations,
  today,
  useful,
  widgets,
};
