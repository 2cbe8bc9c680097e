import { createStore, type StoreApi } from 'zustand';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface SnackbarState {
  message: SnackbarMessage | null;
  /** Replaces the message that is showing. */
  showSnackbar(message: SnackbarMessage): void;
  dismissSnackbar(): void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore<SnackbarState>((set) => ({
    message: null,
    showSnackbar: (message) => set({ message }),
    dismissSnackbar: () => set({ message: null }),
  }));
}
