import type { Adapters } from "@/types";
import { createAirQualityService, type AirQualityService } from "./air-quality";
import { createAlertService, type AlertService } from "./alerts";
import { createApiKeyService, type ApiKeyService } from "./api-keys";
import { createBackgroundService, type BackgroundService } from "./background";
import { createClimateService, type ClimateService } from "./climate";
import { createClothingService, type ClothingService } from "./clothing";
import { createCompareService, type CompareService } from "./compare";
import { createCoreServices, type CoreServices } from "./createCoreServices";
import { createMapService, type MapService } from "./map";
import { createRefreshService, type RefreshService } from "./refresh";
import { createReliabilityService, type ReliabilityService } from "./reliability";
import { createStationService, type StationService } from "./stations";
import { createTripPlannerService, type TripPlannerService } from "./trip-planner";
import { createUserDataService, type UserDataService } from "./user-data";
import { createWarningService, type WarningService } from "./warnings";
import { createWidgetService, type WidgetService } from "./widgets";

export interface Services extends CoreServices {
  clothing: ClothingService;
  reliability: ReliabilityService;
  climate: ClimateService;
  apiKeys: ApiKeyService;
  warnings: WarningService;
  stations: StationService;
  alerts: AlertService;
  airQuality: AirQualityService;
  map: MapService;
  compare: CompareService;
  tripPlanner: TripPlannerService;
  widgets: WidgetService;
  userData: UserDataService;
  background: BackgroundService;
  refresh: RefreshService;
}

export function createServices(adapters: Adapters): Services {
  const core = createCoreServices(adapters);
  const apiKeys = createApiKeyService(core);
  const climate = createClimateService(core);
  const reliability = createReliabilityService(core);
  const warnings = createWarningService(core, { apiKeys });
  const stations = createStationService(core, { apiKeys });
  const airQuality = createAirQualityService(core, { apiKeys });
  const alerts = createAlertService(core, { climate });
  const refresh = createRefreshService(core, {
    forecast: core.forecast.refreshForecast,
    snapshots: reliability.saveSnapshots,
    reliability: reliability.refreshReliability,
    station: stations.refreshStation,
    warnings: warnings.refreshWarnings,
    airQuality: airQuality.refreshAirQuality,
    climate: climate.refreshClimate,
    alerts: alerts.sendAlerts,
  });
  const widgets = createWidgetService(core, { climate, refresh });

  return {
    ...core,
    apiKeys,
    climate,
    reliability,
    warnings,
    stations,
    airQuality,
    alerts,
    refresh,
    widgets,
    clothing: createClothingService(core),
    map: createMapService(core),
    compare: createCompareService(core),
    tripPlanner: createTripPlannerService(core, { climate }),
    background: createBackgroundService(core, { refresh, climate, widgets }),
    userData: createUserDataService(core, { apiKeys, refresh, reliability, widgets }),
  };
}
