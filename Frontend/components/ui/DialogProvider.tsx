import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { commonText } from '../../services/i18n/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Flex';
import { Text } from './Text';
import { type ChoiceRequest, DialogContext, type Dialogs } from './useDialog';

interface PendingDialog extends ChoiceRequest<unknown> {
  /** `choiceIndex` is -1 when the dialog was dismissed. */
  resolveChoice: (choiceIndex: number) => void;
}

const ACKNOWLEDGE_CHOICES = [{ label: commonText.ok, value: true, variant: 'primary' }] as const;

function createDialogs(enqueueDialog: (dialog: PendingDialog) => void): Dialogs {
  let isErrorShown = false;
  const askChoice: Dialogs['askChoice'] = (request) =>
    new Promise((resolve) => {
      enqueueDialog({ ...request, resolveChoice: (index) => resolve(request.choices[index]?.value ?? null) });
    });

  return {
    askChoice,
    async askConfirmation({ confirmLabel, cancelLabel = commonText.cancel, isDestructive, ...request }) {
      const choices = [
        { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
        { label: cancelLabel, value: false },
      ] as const;
      return (await askChoice({ ...request, choices })) === true;
    },
    async showMessage(title, message) {
      await askChoice({ title, message, choices: ACKNOWLEDGE_CHOICES });
    },
    showError(error) {
      // A failing periodic save would otherwise queue dialogs faster than the user can close them.
      if (isErrorShown) return;
      isErrorShown = true;
      void askChoice({
        title: commonText.actionFailedTitle,
        message: commonText.actionFailedMessage,
        detail: error instanceof Error ? error.message : String(error),
        choices: ACKNOWLEDGE_CHOICES,
      }).then(() => (isErrorShown = false));
    },
  };
}

/** Shows the dialogs requested through `useDialog`, one at a time. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [[dialog], setQueue] = useState<PendingDialog[]>([]);
  const dialogs = useMemo(() => createDialogs((pending) => setQueue((queue) => [...queue, pending])), []);

  function closeDialog(choiceIndex: number): void {
    setQueue((queue) => queue.filter((pending) => pending !== dialog));
    dialog?.resolveChoice(choiceIndex);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <Dialog title={dialog.title} onClose={() => closeDialog(-1)}>
          {dialog.message ? <Text>{dialog.message}</Text> : null}
          {dialog.detail ? (
            <Text variant="caption" color="textMuted" numberOfLines={4}>
              {dialog.detail}
            </Text>
          ) : null}
          <Column gap="sm">
            {dialog.choices.map(({ label, variant }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => closeDialog(index)} />
            ))}
          </Column>
        </Dialog>
      )}
    </DialogContext>
  );
}
