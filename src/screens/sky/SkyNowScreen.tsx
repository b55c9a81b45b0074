export function SkyNowScreen(): null {
  return null;
}
