import type { Place } from "@/types";
import type { WidgetInstance } from "@/types/widgets";
import type { CoreServices } from "../createCoreServices";
import { placeTable } from "../places";
import { ignoreStorageError, type RecordAddress } from "../storage";
import { initializedWidgetTable, widgetConfigTable } from "./tables";

interface WidgetLinks {
  /** Returns null for a widget without a link, and for an imported link to a place that is not on this device. */
  getLinkedPlace(widget: WidgetInstance): Promise<Place | null>;
  saveLink(widget: WidgetInstance, placeId: string): Promise<void>;
  /** Links a new widget to the selected place. Of the slots on iOS, only the first is linked. */
  initializeWidget(widget: WidgetInstance): Promise<void>;
  removeWidget(widget: WidgetInstance): Promise<void>;
}

function getAddress({ kind, widgetId }: WidgetInstance): RecordAddress {
  return { id: `${kind}-${widgetId}` };
}

/** Stores which place each widget shows, and removes the links of a place when it is deleted. */
export function createWidgetLinks({ store, places }: CoreServices): WidgetLinks {
  async function removeLinksIfDeleted(placeId: string): Promise<void> {
    if (await store.read(placeTable.getRef({ id: placeId }))) return;
    for (const config of await store.readAll(widgetConfigTable)) {
      if (config.placeId === placeId) await store.remove(widgetConfigTable.getRef(getAddress(config)));
    }
  }

  store.subscribeToChanges(({ tableName, id }) => {
    if (tableName === placeTable.name && id) void removeLinksIfDeleted(id).catch(ignoreStorageError);
  });

  return {
    async getLinkedPlace(widget) {
      const config = await store.read(widgetConfigTable.getRef(getAddress(widget)));
      return config && places.getPlace(config.placeId);
    },

    saveLink(widget, placeId) {
      const { kind, widgetId } = widget;
      return store.write(widgetConfigTable.getRef(getAddress(widget)), { widgetId, kind, placeId });
    },

    async initializeWidget(widget) {
      const { kind, widgetId, slotNumber = 1 } = widget;
      const initializedRef = initializedWidgetTable.getRef(getAddress(widget));
      if (slotNumber > 1 || (await store.read(initializedRef))) return;
      const place = await places.getSelectedPlace();
      if (!place) {
        // The write announces a new Android widget to the list in Settings. The slots on iOS are always listed.
        if (widget.slotNumber === undefined) await store.update(initializedRef, () => false);
        return;
      }
      await store.update(
        widgetConfigTable.getRef(getAddress(widget)),
        (stored) => stored ?? { widgetId, kind, placeId: place.id },
      );
      await store.write(initializedRef, true);
    },

    async removeWidget(widget) {
      await store.remove(widgetConfigTable.getRef(getAddress(widget)));
      await store.remove(initializedWidgetTable.getRef(getAddress(widget)));
    },
  };
}
