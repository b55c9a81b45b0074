export function AnyDayScreen(): null {
  return null;
}
