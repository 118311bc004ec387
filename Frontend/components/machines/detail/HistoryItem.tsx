import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLengthUnit } from '../../../hooks/useSettings';
import { describeMovement, describeValueChange, historyText } from '../../../services/i18n/history';
import type { HistoryEntry, Movement } from '../../../services/machines/machineHistory';
import { StageComparison } from '../../report/StageComparison';
import { Column, Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { PanelList } from '../../ui/Panel';
import { STATUS_ICONS } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { JobHeader } from './JobHeader';

const useStyles = createStyles(({ colors }) => ({
  connector: { minHeight: spacing.lg, marginLeft: spacing.xl, borderLeftWidth: 2, borderColor: colors.border },
  movement: { padding: spacing.md, paddingRight: 0 },
}));

function MovementNote({ movement }: { movement: Movement }): ReactElement {
  const unit = useLengthUnit();
  const color = movement.isDrift ? 'warn' : 'textMuted';
  return (
    <Row testID="movement" align="flex-start" style={useStyles().movement}>
      <Icon glyph={movement.isDrift ? STATUS_ICONS.warn : ArrowUp} color={color} size={18} />
      <Column gap="none" isFlexible>
        <Text variant="label" color={color}>
          {describeMovement(movement)}
        </Text>
        {movement.changes.map((change) => (
          <Text key={change.key} variant="caption">
            {describeValueChange(change, unit)}
          </Text>
        ))}
        {movement.isBaselineLive && (
          <Text variant="caption" color="textMuted">
            {historyText.liveBaseline}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface HistoryItemProps {
  entry: HistoryEntry;
  isLast: boolean;
}

/** One job, and below it what happened since the job before. */
export const HistoryItem = memo(function HistoryItem({ entry, isLast }: HistoryItemProps): ReactElement {
  const styles = useStyles();
  const unit = useLengthUnit();
  const { outcome, session, movement } = entry;
  const header = <JobHeader entry={entry} />;
  return (
    <View testID="history-item">
      {outcome ? (
        <StageComparison outcome={outcome} tolerance={session.tolerance} unit={unit} header={header} />
      ) : (
        <PanelList>{header}</PanelList>
      )}
      {!isLast && <View style={styles.connector}>{movement && <MovementNote movement={movement} />}</View>}
    </View>
  );
});
