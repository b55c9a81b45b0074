/** Returns the domain to credit for a tile endpoint: `example.com` for `https://api.example.com/index`. */
export function getSourceDomain(endpoint: string): string {
  return new URL(endpoint).hostname.replace(/^[a-z][^.]*\.(?=.+\.)/, "");
}
