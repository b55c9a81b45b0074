export function HistoryDayScreen(): null {
  return null;
}
