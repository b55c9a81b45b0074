export * from "./buildDaysChart";
export * from "./buildHourlyChart";
export * from "./DateHeading";
export * from "./DayList";
export * from "./HourList";
export * from "./WindArrow";
