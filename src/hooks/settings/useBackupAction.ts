import { useMutation } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";
import { useLocalization } from "@/contexts";
import { describeBackupError } from "@/services/user-data";

interface BackupAction<Input> {
  runAction(input: Input): void;
  isRunning: boolean;
  errorMessage: string | null;
  clearError(): void;
}

/** Like `useAction`, but a failure stays on screen: it says what to do next, which is too long for a toast. */
export function useBackupAction<Input = void>(
  operation: (input: Input) => Promise<void>,
): BackupAction<Input> {
  const localization = useLocalization();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onError: (failure) =>
      AccessibilityInfo.announceForAccessibility(describeBackupError(failure, localization)),
  });
  return {
    runAction: (input) => mutate(input),
    isRunning: isPending,
    errorMessage: error && describeBackupError(error, localization),
    clearError: reset,
  };
}
