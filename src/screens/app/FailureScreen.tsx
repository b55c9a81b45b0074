import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useLocalization } from "@/contexts";
import { LoadFailureCard } from "../shared";

interface FailureScreenProps {
  error: Error;
  onRetry(): void;
}

/** Replaces the whole app when it cannot start or a render throws. */
export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ScrollView
      className="bg-canvas"
      contentContainerClassName="w-full max-w-xl grow justify-center self-center p-4"
    >
      <LoadFailureCard title={t("common.crash.title")} error={error} onRetry={onRetry} />
    </ScrollView>
  );
}
