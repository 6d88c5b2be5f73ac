import { createContext, useMemo, useState, type ReactNode } from 'react';
import { describeError } from '../../i18n/describeError';
import { playHaptic } from '../haptics';
import { useRequiredContext } from '../useRequiredContext';
import { ToastView, type Toast } from './ToastView';

interface Toasts {
  /** Confirms a change. `undo` adds an Undo button, and its failure is shown. */
  showToast: (message: string, options?: { undo?: () => Promise<unknown> }) => void;
  showErrorToast: (message: string) => void;
  dismissToast: () => void;
}

const ToastContext = createContext<Toasts | null>(null);

export function useToasts(): Toasts {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const toasts = useMemo(() => {
    function dismissToast(): void {
      setToast(null);
    }
    function showErrorToast(message: string): void {
      playHaptic('error');
      setToast({ message, isError: true });
    }
    const showToast: Toasts['showToast'] = (message, { undo } = {}) => {
      let hasUndoStarted = false;
      function handleUndo(): void {
        if (hasUndoStarted) return;
        hasUndoStarted = true;
        dismissToast();
        undo?.().catch((error: unknown) => showErrorToast(describeError(error)));
      }
      playHaptic('success');
      setToast({ message, isError: false, onUndo: undo && handleUndo });
    };
    return { showToast, showErrorToast, dismissToast };
  }, []);

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={toasts.dismissToast} />}
    </ToastContext>
  );
}
