import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../Frontend/components/ui/Icon';
import { Sheet } from '../../Frontend/components/ui/Sheet';
import { LoadingState } from '../../Frontend/components/ui/StateMessage';
import { createStyles } from '../../Frontend/components/ui/theme';
import { radii, sizes, spacing } from '../../Frontend/components/ui/tokens';
import type { BluetoothControls } from '../bluetooth/fakeBluetooth';

const DevPanelContent = lazy(() => import('./DevPanelContent'));

const TITLE = 'Dev panel';

const useStyles = createStyles(({ colors }) => ({
  // Narrower than the screens' margin, so that it covers nothing.
  handle: {
    position: 'absolute',
    left: 0,
    bottom: spacing.lg,
    justifyContent: 'center',
    width: spacing.md,
    height: sizes.touchTarget,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

export function DevPanel({ controls }: { controls: BluetoothControls }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={TITLE}
        testID="dev-panel-handle"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon glyph={ChevronRight} color="textMuted" size={spacing.md} />
      </Pressable>
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <Suspense fallback={<LoadingState />}>
            <DevPanelContent controls={controls} />
          </Suspense>
        </Sheet>
      )}
    </>
  );
}
