export * from "./HistoryScreen";
export * from "./HistoryDayScreen";
