import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastAction {
  readonly label: string;
  readonly onClick: () => void;
}

interface Toast {
  readonly message: string;
  readonly isError: boolean;
  readonly action?: ToastAction;
}

export interface Toasts {
  readonly store: StoreApi<{ readonly toast: Toast | null }>;
  readonly showMessage: (message: string, action?: ToastAction) => void;
  /** An error stays until it is closed or replaced. */
  readonly showError: (message: string, action?: ToastAction) => void;
  readonly closeToast: () => void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    showMessage: (message, action) =>
      store.setState({ toast: { message, action, isError: false } }),
    showError: (message, action) =>
      store.setState({ toast: { message, action, isError: true } }),
    closeToast: () => store.setState({ toast: null }),
  };
}
