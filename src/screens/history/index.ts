export * from "./HistoryBoundary";
export * from "./HistoryDayScreen";
export * from "./HistoryDownloadCard";
export * from "./HistoryScreen";
export * from "./useHistoryHelp";
