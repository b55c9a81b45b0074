import { currentYearTable, manifestTable, summaryTable } from "../climate";
import { forecastTable } from "../forecast";
import { placeTable } from "../places";
import { settingsTable } from "../settings";
import { ignoreStorageError, type Store } from "../storage";
import type { WidgetService } from "./createWidgetService";
import { widgetConfigTable } from "./tables";

/** Long enough for the screen that follows the same change to render first, and to merge a burst of writes. */
const UPDATE_DELAY_MS = 1_500;

const SOURCE_TABLES = [
  settingsTable,
  placeTable,
  widgetConfigTable,
  forecastTable,
  summaryTable,
  currentYearTable,
  manifestTable,
];

interface WidgetUpdates {
  /** Runs a delayed update at once. Timers stop when the app leaves the foreground. */
  flushPendingUpdate(): void;
}

/** Updates the widgets after each change of the stored data that they show. */
export function startWidgetUpdates(store: Store, widgets: WidgetService): WidgetUpdates {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushPendingUpdate(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    void widgets.updateWidgets().catch(ignoreStorageError);
  }

  store.subscribeToChanges(({ tableName }) => {
    if (!SOURCE_TABLES.some((table) => table.name === tableName)) return;
    clearTimeout(timer);
    timer = setTimeout(flushPendingUpdate, UPDATE_DELAY_MS);
  });

  return { flushPendingUpdate };
}
