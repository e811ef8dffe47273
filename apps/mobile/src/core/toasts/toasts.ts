import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError, AppResult } from '../errors/app-error';
import { t } from '../i18n/translate';

export interface LabeledAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface Toast {
  readonly text: string;
  readonly tone: 'info' | 'error';
  readonly action?: LabeledAction;
}

interface ToastState {
  readonly toast: Toast | null;
  readonly upgradeReason: string | null;
}

/** The one channel for messages. A new toast replaces the current one. */
export interface Toasts {
  readonly store: StoreApi<ToastState>;
  readonly showMessage: (text: string, action?: LabeledAction) => void;
  readonly showError: (error: AppError, action?: LabeledAction) => void;
  /** Shows the error of `result`, if it has one. */
  readonly reportFailure: (result: AppResult<unknown>) => void;
  readonly dismissToast: () => void;
  readonly dismissUpgradePrompt: () => void;
}

/** `onError` observes each error that is shown. */
export function createToasts(onError?: (error: AppError) => void): Toasts {
  const store = createStore<ToastState>(() => ({
    toast: null,
    upgradeReason: null,
  }));

  function showError(error: AppError, action?: LabeledAction): void {
    onError?.(error);
    const text = t(error.textKey, error.values);
    if (error.isUpgradeRequired) store.setState({ upgradeReason: text });
    else store.setState({ toast: { text, tone: 'error', action } });
  }

  return {
    store,
    showError,
    showMessage: (text, action) =>
      store.setState({ toast: { text, tone: 'info', action } }),
    reportFailure: async (pendingResult) => {
      const result = await pendingResult;
      if (result.isErr()) showError(result.error);
    },
    dismissUpgradePrompt: () => store.setState({ upgradeReason: null }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
