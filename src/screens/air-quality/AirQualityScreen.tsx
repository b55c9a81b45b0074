export function AirQualityScreen(): null {
  return null;
}
