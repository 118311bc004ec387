import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { commonText } from '../../services/i18n/common';
import { useDialog } from './useDialog';

/** Asks before a screen with unsaved changes is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isReleasedRef.current) return navigation.dispatch(data.action);
    void askConfirmation({
      title: commonText.discardTitle,
      message: commonText.discardMessage,
      confirmLabel: commonText.discard,
      cancelLabel: commonText.keepEditing,
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
