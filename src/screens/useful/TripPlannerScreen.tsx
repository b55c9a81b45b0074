export function TripPlannerScreen(): null {
  return null;
}
