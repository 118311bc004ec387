import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportTable } from '../../services/report/reportSection';
import { Row } from '../ui/Flex';
import { Text, type TextProps } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';

/** A phone breaks a word or number that is wider than its cell. */
const MAX_CELL_FONT_SCALE = 1.5;

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.xs + 2, borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  firstCell: { flex: 1.8 },
}));

function Cell({ style, ...props }: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={[useStyles().cell, style]} {...props} />;
}

export function ReadingTable({ label, table }: { label: string; table: ReportTable }): ReactElement {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <Row accessible role="row" align="flex-end" style={styles.header}>
        {table.columns.map((heading, index) => (
          <Cell
            key={heading}
            role="columnheader"
            variant="caption"
            color="textMuted"
            align={index > 0 ? 'right' : undefined}
            style={index === 0 && styles.firstCell}
          >
            {heading}
          </Cell>
        ))}
      </Row>
      {table.rows.map(([heading, ...cells]) => (
        <Row key={heading} accessible role="row" style={styles.row}>
          <Cell role="rowheader" style={styles.firstCell}>
            {heading}
          </Cell>
          {cells.map((cell, index) => (
            <Cell key={index} role="cell" variant="strong" align="right">
              {cell}
            </Cell>
          ))}
        </Row>
      ))}
    </View>
  );
}
