import { Mutex } from "async-mutex";
import { applyVerdict, shiftComfortOffset } from "@/domain/clothing";
import { roundTo } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { clothingFeedbackTable, type ClothingFeedback } from "./tables";

export interface ClothingService {
  /** Stores the vote of a period in place of its earlier one, and moves the comfort offset. */
  submitFeedback(vote: Pick<ClothingFeedback, "id" | "feltC" | "verdict">): Promise<void>;
  undoFeedback(id: string): Promise<void>;
  /** Sets the comfort offset to 0 and deletes the votes that it was learned from. */
  resetComfortOffset(): Promise<void>;
}

export function createClothingService({ store, settings, clock }: CoreServices): ClothingService {
  // Each operation spans a vote and the settings, which the store locks separately.
  const mutex = new Mutex();

  async function computeOffsetWithoutVote(id: string): Promise<number> {
    const vote = await store.read(clothingFeedbackTable.getRef({ id }));
    const { comfortOffsetC } = await settings.getSettings();
    return vote ? shiftComfortOffset(comfortOffsetC, -vote.offsetChangeC) : comfortOffsetC;
  }

  return {
    submitFeedback: (vote) =>
      mutex.runExclusive(async () => {
        const baseOffsetC = await computeOffsetWithoutVote(vote.id);
        const comfortOffsetC = applyVerdict(baseOffsetC, vote.verdict);
        await store.write(clothingFeedbackTable.getRef({ id: vote.id }), {
          ...vote,
          votedAt: clock.now(),
          offsetChangeC: roundTo(comfortOffsetC - baseOffsetC, 2),
        });
        await settings.updateSettings({ comfortOffsetC });
      }),

    undoFeedback: (id) =>
      mutex.runExclusive(async () => {
        await settings.updateSettings({ comfortOffsetC: await computeOffsetWithoutVote(id) });
        await store.remove(clothingFeedbackTable.getRef({ id }));
      }),

    resetComfortOffset: () =>
      mutex.runExclusive(async () => {
        await settings.updateSettings({ comfortOffsetC: 0 });
        const votes = await store.readAll(clothingFeedbackTable);
        await Promise.all(votes.map(({ id }) => store.remove(clothingFeedbackTable.getRef({ id }))));
      }),
  };
}
