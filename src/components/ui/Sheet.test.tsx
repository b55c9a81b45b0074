import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Modal } from "react-native";
import { useShowToast } from "@/contexts";
import { AppProviders } from "../../../App";
import { createTestEnvironment } from "../../../tests/support/environment";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

function FailingSheet() {
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <Sheet title="Rename" onClose={() => setIsOpen(false)}>
      <Button label="Save" onPress={() => showToast("Not saved")} />
    </Sheet>
  );
}

async function failSaveInSheet() {
  render(
    <AppProviders services={createTestEnvironment().services}>
      <FailingSheet />
    </AppProviders>,
  );
  fireEvent.press(await screen.findByRole("button", { name: "Save" }));
}

test("a toast is drawn inside the open sheet's window", async () => {
  await failSaveInSheet();

  expect(within(screen.UNSAFE_getByType(Modal)).getByRole("alert", { name: "Not saved" })).toBeVisible();
});

test("the toast stays when the sheet closes", async () => {
  await failSaveInSheet();

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByRole("alert", { name: "Not saved" })).toBeVisible();
});

test("screen readers announce the toast once", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();

  await failSaveInSheet();

  expect(announce.mock.calls).toEqual([["Not saved"]]);
});
