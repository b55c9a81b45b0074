export function WidgetSettingsScreen(): null {
  return null;
}
