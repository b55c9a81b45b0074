export function UsefulThingsScreen(): null {
  return null;
}
