import { useServices } from '../../hooks/useServices';
import type { Settings } from '../../services/domain';
import { navigateBack } from '../ui/navigation';
import { useDiscardGuard } from '../ui/useDiscardGuard';

/** Guards a settings form against leaving unsaved, and returns the function that saves it and goes back. */
export function useSaveSettings(hasUnsavedChanges: boolean): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useServices().storage;
  const releaseGuard = useDiscardGuard(hasUnsavedChanges);
  return async function saveSettings(changes) {
    await settings.updateSettings(changes);
    releaseGuard();
    navigateBack();
  };
}
