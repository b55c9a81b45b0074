import { useState, type ReactNode } from "react";
import { ApiKeyRow } from "@/components/api-keys";
import { Card, RowList } from "@/components/ui";
import { useApiKeyState } from "@/hooks/api-keys";
import { API_KEY_PROVIDERS, type ApiKeyProvider } from "@/types/apiKeys";
import { ApiKeySheet } from "./ApiKeySheet";

export function ApiKeyList(): ReactNode {
  return (
    <Card>
      <RowList>
        {API_KEY_PROVIDERS.map((provider) => (
          <ApiKeyItem key={provider} provider={provider} />
        ))}
      </RowList>
    </Card>
  );
}

interface ApiKeyItemProps {
  provider: ApiKeyProvider;
}

function ApiKeyItem({ provider }: ApiKeyItemProps): ReactNode {
  const state = useApiKeyState(provider);
  const [isOpen, setIsOpen] = useState(false);
  // Held here, so that closing the sheet by accident keeps what was typed.
  const [draft, setDraft] = useState("");
  return (
    <>
      <ApiKeyRow provider={provider} state={state} onPress={() => setIsOpen(true)} />
      {isOpen && state && (
        <ApiKeySheet
          provider={provider}
          state={state}
          draft={draft}
          onChangeDraft={setDraft}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
