import { createContext, useContext, useState } from 'react';
import { createStore } from 'zustand';
import { getErrorMessage } from '../utils/errors';

const ToastContext = createContext(null);

function createToastController() {
  const store = createStore(() => ({ toast: null, hostIds: [] }));
  return {
    store,
    /** @param {{ label: string, onPress: () => void }} [action] Such as Undo. */
    showToast: (message, action) => store.setState({ toast: { message, action } }),
    showError: (error) =>
      store.setState({ toast: { message: getErrorMessage(error), isError: true } }),
    hideToast: () => store.setState({ toast: null }),
  };
}

export function ToastProvider({ children }) {
  const [controller] = useState(createToastController);
  return <ToastContext value={controller}>{children}</ToastContext>;
}

export function useToast() {
  return useContext(ToastContext);
}
