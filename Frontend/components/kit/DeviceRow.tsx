import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ConnectionPhase, ConnectionStatus } from '../../services/bluetooth/bluetoothStatus';
import { isBatteryLow } from '../../services/bluetooth/gatt';
import { bluetoothText } from '../../services/i18n/bluetooth';
import { Row } from '../ui/Flex';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Badge, STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { createStyles, useTheme } from '../ui/theme';
import { type ColorName, sizes, spacing } from '../ui/tokens';

interface DeviceRowProps {
  title: string;
  subtitle?: string;
  rssiDbm: number | null;
  /** Undefined for a device that was only discovered. */
  status?: ConnectionStatus & { batteryPct: number | null };
  onPress: () => void;
}

const STRONG_SIGNAL_DBM = -67;
const FAIR_SIGNAL_DBM = -80;

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.xs, minHeight: sizes.primaryTarget, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.surfaceMuted },
}));

/** The battery of a connected device, and the signal of any other. */
function getDetail({ rssiDbm, status }: DeviceRowProps): { icon: IconGlyph; label: string; color?: ColorName } | null {
  if (status?.phase === 'connected' && status.batteryPct !== null) {
    return isBatteryLow(status.batteryPct)
      ? { icon: BatteryWarning, label: bluetoothText.formatLowBattery(status.batteryPct), color: 'warn' }
      : { icon: BatteryMedium, label: bluetoothText.formatBattery(status.batteryPct) };
  }
  if (rssiDbm === null) return null;
  if (rssiDbm >= STRONG_SIGNAL_DBM) return { icon: Signal, label: bluetoothText.signal.strong };
  if (rssiDbm >= FAIR_SIGNAL_DBM) return { icon: SignalHigh, label: bluetoothText.signal.fair };
  return { icon: SignalMedium, label: bluetoothText.signal.weak };
}

function PhaseLabel({ phase }: { phase: ConnectionPhase }): ReactElement {
  const { colors } = useTheme();
  if (phase === 'connected') return <Badge tone="ok" icon={STATUS_ICONS.ok} label={bluetoothText.phase.connected} />;
  if (phase === 'disconnected' || phase === 'lost') {
    return (
      <Text variant="strong" color="accent">
        {bluetoothText.connect}
      </Text>
    );
  }
  return (
    <Row>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label" color="textMuted">
        {bluetoothText.phase[phase]}
      </Text>
    </Row>
  );
}

/** A row of a `PanelList` that connects a Bluetooth device. */
export function DeviceRow(props: DeviceRowProps): ReactElement {
  const { title, subtitle, status, onPress } = props;
  const styles = useStyles();
  const phase = status?.phase ?? 'disconnected';
  const detail = getDetail(props);
  const failureMessage = status?.failure && bluetoothText.formatFailure(status.failure);
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={[bluetoothText.phase[phase], subtitle, detail?.label, failureMessage]
        .filter(Boolean)
        .join('. ')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Row isWrapping justify="space-between">
        <Text variant="heading">{title}</Text>
        <PhaseLabel phase={phase} />
      </Row>
      <Row isWrapping gap="xs" justify="space-between">
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {detail && (
          <Row gap="xs">
            <Icon glyph={detail.icon} color={detail.color ?? 'textMuted'} size={18} />
            <Text variant="caption" color={detail.color ?? 'textMuted'}>
              {detail.label}
            </Text>
          </Row>
        )}
      </Row>
      {failureMessage ? (
        <Text variant="caption" color="fail">
          {failureMessage}
        </Text>
      ) : null}
    </Pressable>
  );
}
