export function ShareSummaryScreen(): null {
  return null;
}
