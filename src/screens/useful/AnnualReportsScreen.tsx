export function AnnualReportsScreen(): null {
  return null;
}
