import { useMutation } from "@tanstack/react-query";
import { useLocalization, useServices, useShowToast } from "@/contexts";
import { describeError } from "@/services";
import type { Settings } from "@/types";

interface Action<Input> {
  runAction(input: Input): void;
  isRunning: boolean;
}

/** Wraps an operation that the user starts. A failure is shown as a toast. */
export function useAction<Input = void>(operation: (input: Input) => Promise<unknown>): Action<Input> {
  const { t } = useLocalization();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onError: (error) => showToast(describeError(error, t)),
  });
  return { runAction: (input) => mutate(input), isRunning: isPending };
}

export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  return useAction<Partial<Settings>>(useServices().settings.updateSettings).runAction;
}
