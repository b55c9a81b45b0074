export function ApiKeysScreen(): null {
  return null;
}
