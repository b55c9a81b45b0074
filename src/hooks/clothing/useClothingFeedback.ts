import { useNow, useServices } from "@/contexts";
import { getFeedbackPeriodId, type Verdict } from "@/domain/clothing";
import { clothingFeedbackTable } from "@/services/clothing";
import { useAction } from "../useAction";
import { useRecord } from "../useStoredQuery";

interface ClothingFeedbackState {
  verdict: Verdict | null;
  submitVerdict(verdict: Verdict): void;
  undoVerdict(): void;
}

/** Follows the vote of the current part of the day. */
export function useClothingFeedback(timezone: string, feltC: number): ClothingFeedbackState {
  const { clothing } = useServices();
  const id = getFeedbackPeriodId(useNow(), timezone);
  const vote = useRecord(clothingFeedbackTable.getRef({ id }));
  const submit = useAction((verdict: Verdict) => clothing.submitFeedback({ id, feltC, verdict }));
  const undo = useAction(() => clothing.undoFeedback(id));
  return { verdict: vote?.verdict ?? null, submitVerdict: submit.runAction, undoVerdict: undo.runAction };
}
