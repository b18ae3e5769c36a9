import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { Toast } from '../components/Toast';

const TOAST_DURATION_MS = 3000;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && <Toast message={message} />}
    </ToastContext>
  );
}

/** Returns the function that confirms a save whose result the next screen does not show. */
export function useShowToast(): (message: string) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
