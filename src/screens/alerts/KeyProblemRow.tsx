import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StatusRow } from "@/components/alerts";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization } from "@/contexts";
import type { KeyProblem } from "@/domain/api-keys";
import { colors } from "@/theme";
import type { NationalProvider } from "@/types/apiKeys";

interface KeyProblemRowProps {
  provider: NationalProvider;
  problem: KeyProblem;
}

/** Says why the key gives no warnings, and opens the keys. */
export function KeyProblemRow({ provider, problem }: KeyProblemRowProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <StatusRow
      icon={problem === "missing" ? "shield-key-outline" : "key-alert-outline"}
      iconColor={problem === "missing" ? colors.secondary : colors.amber}
      title={t(`alerts.status.${problem}`, { source: KEY_PROVIDERS[provider].name })}
      actionLabel={t("alerts.status.addKey")}
      onPress={() => navigation.navigate("ApiKeys")}
    />
  );
}
