import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { useAnnouncement } from "./useAnnouncement";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_DURATION_MS = 5_000;

interface ModalToast {
  toast: ReactNode;
  setModalCount: Dispatch<SetStateAction<number>>;
}

const ShowToastContext = createContext<((message: string) => void) | null>(null);
const ModalToastContext = createContext<ModalToast | null>(null);

interface ToastProviderProps {
  renderToast(message: string, onDismiss: () => void): ReactNode;
  children: ReactNode;
}

export function ToastProvider({ renderToast, children }: ToastProviderProps): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  const [modalCount, setModalCount] = useState(0);
  const toast = message !== null && renderToast(message, () => setMessage(null));

  useAnnouncement(message);

  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowToastContext value={setMessage}>
      <ModalToastContext value={{ toast, setModalCount }}>{children}</ModalToastContext>
      {modalCount === 0 && toast}
    </ShowToastContext>
  );
}

/** Moves the toast into a `Modal`, whose native window would otherwise cover it. */
export function ModalToastOutlet(): ReactNode {
  const { toast, setModalCount } = useRequiredContext(ModalToastContext, "ToastProvider");

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return toast;
}

export function useShowToast(): (message: string) => void {
  return useRequiredContext(ShowToastContext, "ToastProvider");
}
