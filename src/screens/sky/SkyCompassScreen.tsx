export function SkyCompassScreen(): null {
  return null;
}
