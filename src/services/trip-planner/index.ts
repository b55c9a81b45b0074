import type { CoreServices } from "../createCoreServices";
import type { ClimateService } from "../climate";

export type TripPlannerService = object;

export function createTripPlannerService(
  _core: CoreServices,
  _dependencies: { climate: ClimateService },
): TripPlannerService {
  return {};
}
