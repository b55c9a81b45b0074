export * from "./createTripPlannerService";
export { tripPlanRef, type TripPlan } from "./tables";
