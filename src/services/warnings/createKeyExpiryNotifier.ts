import { Mutex } from "async-mutex";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import { sendNotification } from "../alerts";
import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import { notifiedKeyExpiryTable } from "./tables";

interface KeyExpiryNotifier {
  /** Sends nothing unless the provider has rejected the key, and then only one notification. */
  notifyOfExpiredKey(site: Site, provider: NationalProvider): Promise<void>;
  /** Records that the key works, so that its next expiry is notified. */
  recordWorkingKey(provider: NationalProvider): Promise<void>;
}

/** AEMET's keys expire after three months. Someone who relies on notifications would take the silence for an all-clear. */
export function createKeyExpiryNotifier(core: CoreServices, apiKeys: ApiKeyService): KeyExpiryNotifier {
  const { settings, store } = core;
  const lock = new Mutex();
  return {
    notifyOfExpiredKey: (site, provider) =>
      lock.runExclusive(async () => {
        const notifiedRef = notifiedKeyExpiryTable.getRef({ id: provider });
        const { warningAlertsOn } = await settings.getSettings();
        const { status } = await apiKeys.getKeyState(provider);
        if (!warningAlertsOn || status !== "rejected" || (await store.read(notifiedRef))) return;

        const isSent = await sendNotification(core, {
          id: `expiredKey/${provider}`,
          site,
          channelId: "warnings",
          buildText: ({ t }) => ({
            title: t("alerts.expiredKey.title"),
            body: t("alerts.expiredKey.message", { source: KEY_PROVIDERS[provider].name }),
          }),
        });
        if (isSent) await store.write(notifiedRef, true);
      }),

    recordWorkingKey: (provider) => store.update(notifiedKeyExpiryTable.getRef({ id: provider }), () => null),
  };
}
