import { createTestEnvironment, restartServices } from "../../../tests/support/environment";
import { clothingFeedbackTable } from "./tables";

let environment;

beforeEach(() => {
  environment = createTestEnvironment();
});

function submitVote(id, verdict) {
  return environment.services.clothing.submitFeedback({ id, verdict, feltC: 15 });
}

async function getOffset() {
  return (await environment.services.settings.getSettings()).comfortOffsetC;
}

test.each([
  ["tooCold", 0.5],
  ["right", 0],
  ["tooWarm", -0.5],
])("%s moves the offset to %d", async (verdict, expectedOffsetC) => {
  await submitVote("morning", verdict);
  expect(await getOffset()).toBe(expectedOffsetC);
});

test("votes of different periods add up", async () => {
  await submitVote("morning", "tooCold");
  await submitVote("evening", "tooCold");
  expect(await getOffset()).toBe(1);
});

test("a second vote in a period replaces the first", async () => {
  await submitVote("morning", "tooCold");
  await submitVote("morning", "tooWarm");
  expect(await getOffset()).toBe(-0.5);
});

test("concurrent votes in a period count once", async () => {
  await Promise.all([
    submitVote("morning", "tooWarm"),
    submitVote("morning", "tooCold"),
    submitVote("morning", "tooCold"),
  ]);
  expect(await getOffset()).toBe(0.5);
});

test("the offset stops at 4", async () => {
  await environment.services.settings.updateSettings({ comfortOffsetC: 4 });
  await submitVote("morning", "tooCold");
  expect(await getOffset()).toBe(4);
});

test("undo restores the offset after a restart", async () => {
  await submitVote("morning", "tooCold");
  await restartServices(environment).clothing.undoFeedback("morning");
  expect(await getOffset()).toBe(0);
});

test("undoing a vote that the limit absorbed leaves the offset at the limit", async () => {
  await environment.services.settings.updateSettings({ comfortOffsetC: -4 });
  await submitVote("morning", "tooWarm");
  await environment.services.clothing.undoFeedback("morning");
  expect(await getOffset()).toBe(-4);
});

test("a vote that cannot be stored leaves the offset unchanged", async () => {
  await environment.services.settings.updateSettings({ comfortOffsetC: 1 });
  jest.spyOn(environment.adapters.keyValueStore, "setItem").mockRejectedValue(new Error("disk full"));
  await expect(submitVote("morning", "tooCold")).rejects.toThrow();
  expect(await getOffset()).toBe(1);
});

test("reset clears the offset and its votes", async () => {
  await submitVote("morning", "tooCold");
  await environment.services.clothing.resetComfortOffset();
  expect(await getOffset()).toBe(0);
  expect(await environment.services.store.readAll(clothingFeedbackTable)).toEqual([]);
});
