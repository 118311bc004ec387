import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, View } from 'react-native';

import { Column, Row } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { type Action, useAction } from './useAction';

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.surface },
  radio: { width: 24, height: 24, borderRadius: radii.round, borderWidth: 2, borderColor: colors.borderStrong },
  radioChecked: { borderWidth: 7, borderColor: colors.accent },
  valueRow: { columnGap: spacing.lg, rowGap: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
}

interface PressableRowProps extends RowContent {
  role: 'button' | 'switch' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDestructive?: boolean;
  onPress: Action;
  children: ReactNode;
  ref?: Ref<View>;
}

function PressableRow({
  title,
  subtitle,
  icon,
  role,
  isChecked,
  isDestructive,
  onPress,
  children,
  ref,
}: PressableRowProps): ReactElement {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Pressable
      ref={ref}
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={() => runAction()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {icon && <Icon glyph={icon} color={isDestructive ? 'fail' : 'accent'} />}
      <Column gap="none" isFlexible>
        <Text variant="strong" color={isDestructive ? 'fail' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Pressable>
  );
}

interface ListRowProps extends RowContent, Pick<PressableRowProps, 'onPress' | 'isDestructive' | 'ref'> {
  /** Shown before the chevron. */
  trailing?: ReactNode;
}

/** A row of a `PanelList` that opens something. */
export function ListRow({ trailing, ...props }: ListRowProps): ReactElement {
  return (
    <PressableRow role="button" {...props}>
      {trailing}
      <Icon glyph={ChevronRight} color="textMuted" size={20} />
    </PressableRow>
  );
}

interface ToggleRowProps extends RowContent {
  isChecked: boolean;
  onChange: Action<[isChecked: boolean]>;
}

export function SwitchRow({ onChange, ...props }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableRow role="switch" onPress={() => onChange(!props.isChecked)} {...props}>
      <View style={[styles.track, props.isChecked && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </PressableRow>
  );
}

export function CheckboxRow({ onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <PressableRow role="checkbox" onPress={() => onChange(!props.isChecked)} {...props}>
      <Icon
        glyph={props.isChecked ? SquareCheck : Square}
        color={props.isChecked ? 'accent' : 'borderStrong'}
        size={26}
      />
    </PressableRow>
  );
}

export function RadioRow(props: RowContent & { isChecked: boolean; onPress: Action }): ReactElement {
  const styles = useStyles();
  return (
    <PressableRow role="radio" {...props}>
      <View style={[styles.radio, props.isChecked && styles.radioChecked]} />
    </PressableRow>
  );
}

/** A read-only label and value. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row isWrapping justify="space-between" style={useStyles().valueRow}>
      <Text color="textMuted">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}
