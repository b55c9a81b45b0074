import { useState, type ReactNode } from "react";
import { ConfirmationSheet } from "@/components/ui";
import { useAction } from "@/hooks";

interface ConfirmedActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  operation(): Promise<unknown>;
  renderButton(askForConfirmation: () => void, isRunning: boolean): ReactNode;
}

/** A button whose operation runs only after the user confirms it. */
export function ConfirmedAction({ operation, renderButton, ...question }: ConfirmedActionProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const { runAction, isRunning } = useAction(operation);
  return (
    <>
      {renderButton(() => setIsAsking(true), isRunning)}
      {isAsking && (
        <ConfirmationSheet {...question} onConfirm={runAction} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
