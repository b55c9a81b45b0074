import type { Localization } from "@/i18n";
import type { Place, Site } from "@/types";
import type { NotificationChannel, PushAlert } from "@/types/adapters/notifications";
import { buildDeepLink } from "@/utils";
import type { CoreServices } from "../createCoreServices";

export type NotificationText = Pick<PushAlert, "title" | "body">;

interface SiteNotification {
  id: string;
  site: Site;
  channelId: NotificationChannel["id"];
  buildText(localization: Localization, place: Place): NotificationText;
}

/** Returns whether the notification was shown. The caller records it only then, so the next run tries again. */
export async function sendNotification(
  { adapters, places, getLocalization }: CoreServices,
  { id, site, channelId, buildText }: SiteNotification,
): Promise<boolean> {
  if ((await adapters.notifications.getPermission()) !== "granted") return false;
  const sitePlaces = (await places.listPlaces()).filter(({ siteId }) => siteId === site.id);
  // The current location can have moved by the time of the tap.
  const place = sitePlaces.find(({ isCurrentLocation }) => !isCurrentLocation) ?? sitePlaces.at(0);
  if (!place) return false;

  const localization = await getLocalization();
  const alert: PushAlert = {
    id,
    channel: {
      id: channelId,
      name: localization.t(`alerts.channels.${channelId}`),
      isUrgent: channelId === "warnings",
    },
    url: buildDeepLink({ screen: "Today", placeId: place.id }),
    ...buildText(localization, place),
  };
  try {
    await adapters.pushGateway.schedule(alert);
    return true;
  } catch {
    return false;
  }
}
