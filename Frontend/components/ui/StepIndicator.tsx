import type { ReactElement } from 'react';
import { View } from 'react-native';

import { commonText } from '../../services/i18n/common';
import { Text } from './Text';
import { createStyles } from './theme';
import { spacing } from './tokens';
import { useLayout } from './useLayout';

interface StepIndicatorProps {
  labels: readonly string[];
  currentIndex: number;
}

const useStyles = createStyles(({ colors }) => ({
  indicator: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.onHeaderMuted, opacity: 0.3 },
  reached: { backgroundColor: colors.onHeaderAccent, opacity: 1 },
}));

/** Progress through a flow, drawn on the header. On a phone, the screen's title names the current step. */
export function StepIndicator({ labels, currentIndex }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.formatStepProgress(currentIndex + 1, labels.length, labels[currentIndex] ?? '')}
      aria-valuemin={1}
      aria-valuemax={labels.length}
      aria-valuenow={currentIndex + 1}
      style={styles.indicator}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          {isTablet && (
            <Text variant="label" color={index === currentIndex ? 'onHeader' : 'onHeaderMuted'}>
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
