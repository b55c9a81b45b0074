export function WarningDetailScreen(): null {
  return null;
}
