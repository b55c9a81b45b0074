export function AlertSettingsScreen(): null {
  return null;
}
