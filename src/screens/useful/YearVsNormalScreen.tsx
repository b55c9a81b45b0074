export function YearVsNormalScreen(): null {
  return null;
}
