import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { ApiKeyProvider } from "@/types/apiKeys";
import { AppText, Button, SpokenGroup } from "../ui";

interface ApiKeyInstructionsProps {
  provider: ApiKeyProvider;
}

export function ApiKeyInstructions({ provider }: ApiKeyInstructionsProps): ReactNode {
  const { t } = useLocalization();
  const { name, signUpUrl } = KEY_PROVIDERS[provider];
  const steps = t(`alerts.keys.${provider}.steps`).split("\n");
  return (
    <>
      <AppText variant="headline" accessibilityRole="header">
        {t("alerts.keys.howTo")}
      </AppText>
      {steps.map((step, index) => (
        <SpokenGroup key={step} label={`${index + 1}. ${step}`} className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-blue/15">
            <AppText variant="label" weight="semiBold" color={colors.blue}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="secondary" phrase={step} className="flex-1 pt-0.5" />
        </SpokenGroup>
      ))}
      <Button
        variant="secondary"
        icon="open-in-new"
        label={t("alerts.keys.openSite", { source: name })}
        onPress={() => void Linking.openURL(signUpUrl)}
      />
    </>
  );
}
