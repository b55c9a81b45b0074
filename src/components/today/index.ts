export * from "./ComparisonChip";
export * from "./ConditionsPanel";
export * from "./tiles/TileGrid";
export * from "./TodayLayout";
