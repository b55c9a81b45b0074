import { createContext, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_DURATION_MS = 5_000;

const ShowToastContext = createContext<((message: string) => void) | null>(null);

interface ToastProviderProps {
  renderToast(message: string, onDismiss: () => void): ReactNode;
  children: ReactNode;
}

export function ToastProvider({ renderToast, children }: ToastProviderProps): ReactNode {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowToastContext value={setMessage}>
      {children}
      {message !== null && renderToast(message, () => setMessage(null))}
    </ShowToastContext>
  );
}

export function useShowToast(): (message: string) => void {
  return useRequiredContext(ShowToastContext, "ToastProvider");
}
