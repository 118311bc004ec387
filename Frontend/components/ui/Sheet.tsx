import CloseIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../../services/i18n/common';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { ModalScrollView } from './ModalScrollView';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

const useStyles = createStyles(({ colors }) => ({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: 2 * radii.panel,
    borderTopRightRadius: 2 * radii.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

/** A bottom sheet, shown while mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} onClose={onClose} style={styles.frame}>
      <GestureHandlerRootView style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="title" headingLevel={2}>
            {title}
          </Text>
          <IconButton icon={CloseIcon} label={commonText.close} onPress={onClose} />
        </Row>
        <ModalScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </ModalScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </GestureHandlerRootView>
    </ModalFrame>
  );
}
