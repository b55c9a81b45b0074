export * from "./HistoryBoundary";
export * from "./HistoryDayScreen";
export * from "./HistoryScreen";
