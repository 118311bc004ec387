import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalFrame } from './ModalFrame';
import { ModalScrollView } from './ModalScrollView';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const useStyles = createStyles(({ colors }) => ({
  frame: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, gap: spacing.lg },
}));

/** A centred dialog, shown while mounted. For a plain question, use `useDialog`. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} onClose={onClose} style={[styles.frame, { paddingBottom: insets.bottom + spacing.xl }]}>
      <ModalScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="title" headingLevel={2}>
          {title}
        </Text>
        {children}
      </ModalScrollView>
    </ModalFrame>
  );
}
