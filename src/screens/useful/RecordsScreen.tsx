export function RecordsScreen(): null {
  return null;
}
