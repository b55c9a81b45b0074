export * from "./TodayScreen";
