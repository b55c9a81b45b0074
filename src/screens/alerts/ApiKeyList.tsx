export function ApiKeyList(): null {
  return null;
}
