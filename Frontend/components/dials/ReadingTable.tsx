import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportTable } from '../../services/report/reportSection';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.xs + 2, borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  // A phone breaks a word that is wider than its cell.
  firstCell: { flex: 1.8 },
}));

export function ReadingTable({ label, table }: { label: string; table: ReportTable }): ReactElement {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <Row accessible role="row" align="flex-end" style={styles.header}>
        {table.columns.map((heading, index) => (
          <Text
            key={heading}
            role="columnheader"
            variant="caption"
            color="textMuted"
            align={index > 0 ? 'right' : undefined}
            style={[styles.cell, index === 0 && styles.firstCell]}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {table.rows.map(([heading, ...cells]) => (
        <Row key={heading} accessible role="row" style={styles.row}>
          <Text role="rowheader" style={[styles.cell, styles.firstCell]}>
            {heading}
          </Text>
          {cells.map((cell, index) => (
            <Text key={index} role="cell" variant="strong" align="right" style={styles.cell}>
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}
