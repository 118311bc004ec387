import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { createStyles } from './theme';
import { spacing } from './tokens';

interface ModalFrameProps extends ModalWindowProps {
  /** Positions the content within the window. */
  style: StyleProp<ViewStyle>;
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center' },
}));

/** The scrim, safe area and keyboard handling that `Dialog` and `Sheet` share. */
export function ModalFrame({ label, onClose, style, children }: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, style, { paddingTop: insets.top + spacing.xl }]}>
          <Pressable aria-hidden accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </ModalWindow>
  );
}
