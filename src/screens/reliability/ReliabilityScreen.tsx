export function ReliabilityScreen(): null {
  return null;
}
