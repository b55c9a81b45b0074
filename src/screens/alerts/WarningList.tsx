import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WarningRow } from "@/components/warnings";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { findNationalProvider } from "@/domain/warnings";
import { useApiKeyState } from "@/hooks/api-keys";
import { useWarnings } from "@/hooks/warnings";
import type { Place, Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import { NotCoveredRow, WarningStatusRow } from "./WarningStatusRow";

interface WarningListProps {
  place: Place;
}

export function WarningList({ place: { site } }: WarningListProps): ReactNode {
  const keyStates = [useApiKeyState("spain"), useApiKeyState("france")];
  const provider = findNationalProvider(site);
  if (provider) return <ProviderWarningList site={site} provider={provider} />;

  // Only someone who gets warnings for other places could take their absence for an all-clear.
  const hasKey = keyStates.some((state) => state && state.status !== "missing");
  return hasKey && <NotCoveredRow />;
}

interface ProviderWarningListProps {
  site: Site;
  provider: NationalProvider;
}

function ProviderWarningList({ site, provider }: ProviderWarningListProps): ReactNode {
  const navigation = useNavigation();
  const state = useWarnings(site, provider);
  // A missing key is left to `WarningKeyPrompt`.
  if (!state || state.status === "missing") return null;
  return (
    <View className="gap-3">
      {state.warnings.map((warning) => (
        <WarningRow
          key={warning.id}
          warning={warning}
          sourceName={KEY_PROVIDERS[provider].name}
          timezone={site.timezone}
          onPress={() => navigation.navigate("WarningDetail", { warningId: warning.id })}
        />
      ))}
      <WarningStatusRow
        site={site}
        provider={provider}
        state={state}
        onOpenDetail={() => navigation.navigate("WarningDetail")}
      />
    </View>
  );
}
