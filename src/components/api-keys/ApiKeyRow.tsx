import type { ReactNode } from "react";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization } from "@/contexts";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { ApiKeyProvider, ApiKeyState } from "@/types/apiKeys";
import { Icon, ListRow, type IconName } from "../ui";
import { getDisplayedStatus, STATUS_ICONS } from "./displayedStatus";

const PROVIDER_ICONS: Record<ApiKeyProvider, { icon: IconName; iconColor: string }> = {
  spain: { icon: "shield-alert-outline", iconColor: colors.amber },
  france: { icon: "shield-alert-outline", iconColor: colors.blue },
  openaq: { icon: "leaf", iconColor: colors.green },
};

interface ApiKeyRowProps {
  provider: ApiKeyProvider;
  /** Undefined while the secure store is read. */
  state: ApiKeyState | undefined;
  onPress(): void;
}

/** Says what a key adds, and once it is saved, the result of its last test. */
export function ApiKeyRow({ provider, state, onPress }: ApiKeyRowProps): ReactNode {
  const { t } = useLocalization();
  const status = state && getDisplayedStatus(state);
  const purpose = t(`alerts.keys.${provider}.purpose`);
  const statusText = status && t(`alerts.keys.status.${status}`);
  return (
    <ListRow
      {...PROVIDER_ICONS[provider]}
      title={KEY_PROVIDERS[provider].name}
      subtitle={{
        text: statusText && status !== "missing" ? statusText : purpose,
        spoken: joinSentences([purpose, statusText]),
      }}
      trailing={status && <Icon {...STATUS_ICONS[status]} size={24} />}
      onPress={onPress}
    />
  );
}
