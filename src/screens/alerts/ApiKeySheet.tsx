import { useState, type ReactNode } from "react";
import { ApiKeyInstructions, ApiKeyStatus } from "@/components/api-keys";
import { AppText, Button, Confirmation, Divider, Grid, Sheet } from "@/components/ui";
import { KEY_PROVIDERS } from "@/config/keyProviders";
import { useAnnouncement, useLayout, useLocalization, useServices } from "@/contexts";
import { useApiKeyAction } from "@/hooks/api-keys";
import { colors } from "@/theme";
import { ApiKeyForm, type ApiKeyFormProps } from "./ApiKeyForm";

interface ApiKeySheetProps extends ApiKeyFormProps {
  onClose(): void;
}

export function ApiKeySheet({ onClose, ...formProps }: ApiKeySheetProps): ReactNode {
  const { provider, state } = formProps;
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  const { apiKeys } = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const testing = useApiKeyAction(() => apiKeys.testKey(provider));
  const deletion = useApiKeyAction(() => apiKeys.deleteKey(provider));
  const errorMessage = deletion.errorMessage ?? testing.errorMessage;
  const source = KEY_PROVIDERS[provider].name;
  useAnnouncement(errorMessage);

  if (isConfirmingDeletion) {
    return (
      <Sheet title={t("alerts.keys.deleteTitle")} onClose={onClose}>
        <Confirmation
          message={t("alerts.keys.deleteMessage", { source })}
          confirmLabel={t("common.delete")}
          onConfirm={deletion.runAction}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={source} onClose={onClose}>
      <AppText variant="secondary" className="-mt-2">
        {t(`alerts.keys.${provider}.purpose`)}
      </AppText>
      {state.status !== "missing" && (
        <>
          <ApiKeyStatus sourceName={source} state={state} />
          <Grid columnCount={isCompact ? 1 : 2}>
            <Button
              variant="secondary"
              label={t("alerts.keys.test")}
              isBusy={testing.isRunning}
              onPress={testing.runAction}
            />
            <Button
              variant="destructive"
              label={t("common.delete")}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </Grid>
          {errorMessage !== null && <AppText variant="label" color={colors.red} phrase={errorMessage} />}
        </>
      )}
      <ApiKeyForm {...formProps} />
      <Divider />
      <ApiKeyInstructions provider={provider} />
    </Sheet>
  );
}
