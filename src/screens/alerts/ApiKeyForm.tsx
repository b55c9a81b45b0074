import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Button, IconButton, TextField } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { useApiKeyAction } from "@/hooks/api-keys";
import { colors } from "@/theme";
import type { ApiKeyProvider, ApiKeyState } from "@/types/apiKeys";

export interface ApiKeyFormProps {
  provider: ApiKeyProvider;
  state: ApiKeyState;
  draft: string;
  onChangeDraft(draft: string): void;
}

export function ApiKeyForm({ provider, state, draft, onChangeDraft }: ApiKeyFormProps): ReactNode {
  const { t } = useLocalization();
  const { apiKeys } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const hasKey = state.status !== "missing";
  const saving = useApiKeyAction(async () => {
    await apiKeys.saveKey(provider, draft);
    onChangeDraft("");
    Keyboard.dismiss();
  });

  return (
    <>
      <TextField
        label={t(hasKey ? "alerts.keys.replaceField" : "alerts.keys.field")}
        placeholder={t("alerts.keys.placeholder")}
        value={draft}
        onChangeText={onChangeDraft}
        onSubmitEditing={saving.runAction}
        errorMessage={saving.errorMessage}
        readOnly={saving.isRunning}
        secureTextEntry={!isRevealed}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        accessory={
          <IconButton
            variant="plain"
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            color={colors.secondary}
            label={t(isRevealed ? "alerts.keys.hide" : "alerts.keys.reveal")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      {(!hasKey || draft !== "") && (
        <Button label={t("alerts.keys.save")} isBusy={saving.isRunning} onPress={saving.runAction} />
      )}
    </>
  );
}
