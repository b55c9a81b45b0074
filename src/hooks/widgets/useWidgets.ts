import type { UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import { placeTable } from "@/services/places";
import { initializedWidgetTable, widgetConfigTable, type LinkedWidget } from "@/services/widgets";
import { useStoredQuery } from "../useStoredQuery";

// Adding a widget to the home screen or removing one writes its `initializedWidget` record.
const SOURCE_TABLE_NAMES = [widgetConfigTable.name, initializedWidgetTable.name, placeTable.name];

export function useWidgets(): UseQueryResult<LinkedWidget[]> {
  return useStoredQuery(["widgets"], useServices().widgets.listWidgets, ({ tableName }) =>
    SOURCE_TABLE_NAMES.includes(tableName),
  );
}
