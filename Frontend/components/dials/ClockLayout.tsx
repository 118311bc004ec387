import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ClockPosition } from '../../services/domain';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

/** A cell holds a sign control and padding, and six characters that grow with the font. */
const CELL_FIXED_WIDTH = 78;
const CELL_TEXT_WIDTH = 60;
const RING_DIAMETER = 164;
const HUB_DIAMETER = 14;

const useStyles = createStyles(({ colors }) => ({
  face: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: spacing.xs },
  backdrop: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  hub: { width: HUB_DIAMETER, height: HUB_DIAMETER, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  middle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
  },
  cell: { maxWidth: '100%' },
  centered: { alignSelf: 'center' },
}));

/** Places one cell at each of the four clock positions, around a shaft seen end-on. */
export function ClockLayout({ renderCell }: { renderCell: (position: ClockPosition) => ReactNode }): ReactElement {
  const styles = useStyles();
  const cell = [styles.cell, { width: CELL_FIXED_WIDTH + CELL_TEXT_WIDTH * useWindowDimensions().fontScale }];
  return (
    <View style={styles.face}>
      <View aria-hidden style={styles.backdrop}>
        <View style={styles.ring}>
          <View style={styles.hub} />
        </View>
      </View>
      <View style={[cell, styles.centered]}>{renderCell('top')}</View>
      <View style={styles.middle}>
        <View style={cell}>{renderCell('left')}</View>
        <View style={cell}>{renderCell('right')}</View>
      </View>
      <View style={[cell, styles.centered]}>{renderCell('bottom')}</View>
    </View>
  );
}
