import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ClockPosition } from '../../services/domain';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

const CELL_METRICS = {
  input: { minWidth: '45%', columnGap: spacing.xl, ringOffset: 20 },
  button: { minWidth: 116, columnGap: spacing.xxl, ringOffset: 0 },
} as const;
/** An input does not size itself: it needs room for its sign control, and for six characters of the font. */
const INPUT_CONTROL_WIDTH = 78;
const INPUT_TEXT_WIDTH = 60;
const HUB_DIAMETER = 12;

const useStyles = createStyles(({ colors }) => ({
  face: { alignSelf: 'center', width: '100%', maxWidth: 340, gap: spacing.xs },
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  ring: {
    height: '92%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  hub: { width: HUB_DIAMETER, height: HUB_DIAMETER, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  middle: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.xs },
  cell: { maxWidth: '100%' },
  centered: { alignSelf: 'center' },
}));

interface ClockLayoutProps {
  cellKind: keyof typeof CELL_METRICS;
  renderCell: (position: ClockPosition) => ReactNode;
}

/** One cell at each clock position, around a shaft seen end-on. Large text stacks the cells, without the shaft. */
export function ClockLayout({ cellKind, renderCell }: ClockLayoutProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isStacked, setIsStacked] = useState(false);
  const { minWidth, columnGap, ringOffset } = CELL_METRICS[cellKind];
  const width = cellKind === 'input' ? INPUT_CONTROL_WIDTH + INPUT_TEXT_WIDTH * fontScale : undefined;
  const cell = [styles.cell, { minWidth, width }];
  return (
    <View style={styles.face}>
      {!isStacked && (
        <View aria-hidden style={[styles.backdrop, { top: ringOffset }]}>
          <View style={styles.ring}>
            <View style={styles.hub} />
          </View>
        </View>
      )}
      <View style={[cell, styles.centered]}>{renderCell('top')}</View>
      <View style={[styles.middle, { columnGap }]}>
        <View style={cell}>{renderCell('left')}</View>
        <View style={cell} onLayout={({ nativeEvent }) => setIsStacked(nativeEvent.layout.y > 0)}>
          {renderCell('right')}
        </View>
      </View>
      <View style={[cell, styles.centered]}>{renderCell('bottom')}</View>
    </View>
  );
}
