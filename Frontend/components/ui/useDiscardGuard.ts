import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { commonText } from '../../services/i18n/common';
import { useDialog } from './useDialog';

/** Asks before a screen with unsaved changes is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const { askConfirmation, showError } = useDialog();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isReleasedRef.current) return navigation.dispatch(data.action);
    askConfirmation({
      title: commonText.discardTitle,
      message: commonText.discardMessage,
      confirmLabel: commonText.discard,
      cancelLabel: commonText.keepEditing,
      isDestructive: true,
    })
      .then(async (isConfirmed) => {
        if (!isConfirmed) return;
        await onDiscard?.();
        navigation.dispatch(data.action);
      })
      .catch(showError);
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
