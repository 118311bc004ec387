import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampNumber } from '../../services/utils/numbers';
import { createStyles } from './theme';
import { radii } from './tokens';

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
}));

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
