import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { sizes, spacing, typography } from '../ui/tokens';

interface CueListProps<Cue> {
  cues: readonly Cue[];
  currentCaption: string | undefined;
  /** The number or time shown before a caption. */
  getMarker: (cue: Cue) => string;
  onSelect: (cue: Cue) => void;
}

const ROW_PADDING = spacing.xs + 2;

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: ROW_PADDING,
    borderLeftWidth: spacing.xs,
    borderColor: 'transparent',
  },
  // Room for three lines, so that the content below stays still as the caption changes.
  single: { minHeight: 3 * typography.body.lineHeight + 2 * ROW_PADDING },
  current: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.surfaceMuted },
  marker: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));

/** The captions of a step or a video chapter. The current one is highlighted, and pressing one seeks to it. */
export function CueList<Cue extends { caption: string }>({
  cues,
  currentCaption,
  getMarker,
  onSelect,
}: CueListProps<Cue>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {cues.map((cue, index) => {
        const isCurrent = cue.caption === currentCaption;
        return (
          <Pressable
            key={index}
            role="button"
            aria-current={isCurrent}
            accessibilityState={{ selected: isCurrent }}
            onPress={() => onSelect(cue)}
            style={({ pressed }) => [
              styles.row,
              cues.length === 1 && styles.single,
              isCurrent && styles.current,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="label" color="accent" style={styles.marker}>
              {getMarker(cue)}
            </Text>
            <Text>{cue.caption}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
