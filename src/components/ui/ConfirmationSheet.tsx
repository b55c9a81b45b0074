import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called after a confirmation too. */
  onClose(): void;
}

/** The question before a destructive action, for use inside a sheet that is already open. */
export function Confirmation({ message, confirmLabel, onConfirm, onClose }: ConfirmationProps): ReactNode {
  const { t } = useLocalization();

  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  return (
    <>
      <AppText color={colors.secondary} className="mb-1">
        {message}
      </AppText>
      <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </>
  );
}

interface ConfirmationSheetProps extends ConfirmationProps {
  title: string;
}

export function ConfirmationSheet({ title, ...confirmationProps }: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={confirmationProps.onClose}>
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
