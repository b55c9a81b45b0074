import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement, useLayout, useLocalization, useNow } from "@/contexts";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { ApiKeyState } from "@/types/apiKeys";
import { applyOpacity } from "@/utils";
import { AppText, Icon, SpokenGroup } from "../ui";
import { getDisplayedStatus, STATUS_ICONS } from "./displayedStatus";

/** The names of the APIs on Météo-France's portal. */
const API_NAMES = { warnings: "Vigilance", stations: "Observation v2" };

interface ApiKeyStatusProps {
  sourceName: string;
  state: ApiKeyState;
}

/** The result of a saved key's last test, and what to do about it. */
export function ApiKeyStatus({ sourceName, state }: ApiKeyStatusProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const now = useNow();
  const status = getDisplayedStatus(state);
  useAnnouncement(t(`alerts.keys.status.${status}`));
  if (status === "missing") return null;

  const test = "testedAt" in state ? state : null;
  const icon = STATUS_ICONS[status];
  const title = t(`alerts.keys.status.${status}`);
  const explanation = t(`alerts.keys.explanation.${status}`, {
    source: sourceName,
    apis: display.formatList(test?.unsubscribedFeatures.map((feature) => API_NAMES[feature]) ?? []),
  });
  const testAge =
    test &&
    buildPhrase((formatter) => t("alerts.keys.tested", { age: formatter.formatAge(now - test.testedAt) }));
  return (
    <SpokenGroup
      label={joinSentences([title, explanation, testAge?.spoken])}
      className="flex-row gap-3 rounded-control px-3.5 py-3"
      style={{ backgroundColor: applyOpacity(icon.color, 0.12) }}
    >
      {!isCompact && <Icon {...icon} />}
      <View className="flex-1 gap-0.5">
        <AppText weight="medium" color={icon.color} phrase={title} />
        <AppText variant="secondary" color={colors.primary} phrase={explanation} />
        {testAge && <AppText variant="label" phrase={testAge} />}
      </View>
    </SpokenGroup>
  );
}
