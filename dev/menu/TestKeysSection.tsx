export function TestKeysSection(): null {
  return null;
}
