import { createContext, use } from 'react';

export interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
}

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  /** Technical detail in small print. */
  detail?: string;
  choices: readonly DialogChoice<Value>[];
}

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to null when the user dismisses the dialog. */
  askChoice: <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  askConfirmation: (request: ConfirmRequest) => Promise<boolean>;
  showMessage: (title: string, message: string) => Promise<void>;
  /** Tells the user that an action failed and changed nothing. */
  showError: (error: unknown) => void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialog(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialog requires a DialogProvider');
  return dialogs;
}
