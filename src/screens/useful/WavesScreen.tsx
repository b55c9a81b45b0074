export function WavesScreen(): null {
  return null;
}
