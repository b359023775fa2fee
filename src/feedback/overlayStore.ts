import { createContext } from 'react';

export interface FeedbackMessage {
  id: number;
  kind: 'success' | 'info' | 'award' | 'error';
  title?: string;
  text?: string;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlayState {
  messages: readonly FeedbackMessage[];
  confirmation: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted hosts, oldest first. A modal covers the others, so only the last one renders. */
  hostIds: readonly string[];
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;

const MAX_MESSAGE_COUNT = 3;

/** Holds the status cards and the confirmation dialog that are shown above every screen. */
export function createOverlayStore() {
  const listeners = new Set<() => void>();
  let state: OverlayState = { messages: [], confirmation: null, hostIds: [] };
  let nextMessageId = 1;

  function updateState(changes: Partial<OverlayState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** An error replaces the previous error, and any other message replaces an identical one. */
    showMessage: (message: Omit<FeedbackMessage, 'id'>) => {
      const isReplaced = ({ kind, title, text }: FeedbackMessage) =>
        kind === message.kind &&
        (kind === 'error' || (title === message.title && text === message.text));
      const messages = state.messages.filter((shownMessage) => !isReplaced(shownMessage));
      updateState({
        messages: [...messages, { ...message, id: nextMessageId++ }].slice(-MAX_MESSAGE_COUNT),
      });
    },
    dismissMessage: (id: number) =>
      updateState({ messages: state.messages.filter((message) => message.id !== id) }),
    requestConfirmation: (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        state.confirmation?.resolve(false);
        updateState({ confirmation: { ...options, resolve } });
      }),
    answerConfirmation: (isConfirmed: boolean) => {
      state.confirmation?.resolve(isConfirmed);
      updateState({ confirmation: null });
    },
    /** Declines an open confirmation and removes errors. Other messages dismiss themselves. */
    clearPersistentOverlays: () => {
      state.confirmation?.resolve(false);
      const messages = state.messages.filter((message) => message.kind !== 'error');
      updateState({ messages, confirmation: null });
    },
    registerHost: (hostId: string) => {
      updateState({ hostIds: [...state.hostIds, hostId] });
      return () => updateState({ hostIds: state.hostIds.filter((id) => id !== hostId) });
    },
  };
}

export const OverlayContext = createContext<OverlayStore | null>(null);
