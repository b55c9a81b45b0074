import { tripPlanRef, type TripPlan } from "@/services/trip-planner";
import { useRecord } from "../useStoredQuery";

/** Returns undefined while storage is read, and null until the user has chosen a destination or a week. */
export function useTripPlan(): TripPlan | null | undefined {
  return useRecord(tripPlanRef);
}
