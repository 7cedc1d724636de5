import type { LucideIcon } from 'lucide-react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** When true, only the two buttons close the dialog. */
  requiresAnswer?: boolean;
}

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** Shows a lock; the option can still be chosen. */
  isLocked?: boolean;
}

export interface Choice<Value> {
  title: string;
  message?: string;
  options: readonly ChoiceOption<Value>[];
}

export type DialogContent =
  ({ kind: 'confirmation' } & Confirmation) | ({ kind: 'choice' } & Choice<unknown>);

interface DialogRequest {
  content: DialogContent;
  /** Receives the chosen value, true for a confirmation, or null when the dialog is dismissed. */
  resolve(answer: unknown): void;
}

/** Asks the shelf to scroll to a book, as soon as the book exists, and animate its spine. */
export interface RevealRequest {
  bookId: string;
  effect: 'enter' | 'highlight';
}

/** Transient interface state that more than one screen uses. It is never stored. */
export interface InterfaceState {
  toast: ToastRequest | null;
  dialog: DialogRequest | null;
  reveal: RevealRequest | null;
}

export type InterfaceStore = StoreApi<InterfaceState>;

export function createInterfaceStore(): InterfaceStore {
  return createStore<InterfaceState>(() => ({ toast: null, dialog: null, reveal: null }));
}
