import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLengthUnit } from '../../hooks/useSettings';
import type { ToleranceRow } from '../../services/domain';
import type { ToleranceTableInput } from '../../services/forms/toleranceTableForm';
import { alignmentText } from '../../services/i18n/alignment';
import { toleranceTableText as text } from '../../services/i18n/settings';
import { getUnitLabel } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { NumberField } from '../ui/NumberField';
import { Divider } from '../ui/Panel';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { sizes, spacing } from '../ui/tokens';

interface TableColumn {
  key: 'rpmMax' | 'offsetMm' | 'angleMmPer100';
  label: string;
  unitLabel: string;
}

interface ToleranceTableProps {
  control: Control<ToleranceTableInput, unknown, { rows: ToleranceRow[] }>;
  rows: readonly { id: string; isUnbounded: boolean }[];
  onRemoveRow: (index: number) => void;
}

interface TableRowProps extends Omit<ToleranceTableProps, 'rows'> {
  columns: readonly TableColumn[];
  index: number;
  isUnbounded: boolean;
  isStacked: boolean;
}

/** The longest text that a cell must show whole. */
const WIDEST_CELL_TEXT = '00000';
/** The screen's margins, the remove button, and the padding of three cells. */
const FIXED_ROW_WIDTH = 2 * spacing.lg + sizes.touchTarget + 3 * spacing.xxl;

const styles = StyleSheet.create({
  cell: { flex: 1 },
  speedLabel: { justifyContent: 'center', minHeight: sizes.touchTarget },
  action: { width: sizes.touchTarget },
  measured: { position: 'absolute', opacity: 0 },
});

function TableRow({ control, columns, index, isUnbounded, isStacked, onRemoveRow }: TableRowProps): ReactElement {
  const controllers = {
    rpmMax: useController({ control, name: `rows.${index}.rpmMax` }),
    offsetMm: useController({ control, name: `rows.${index}.offsetMm` }),
    angleMmPer100: useController({ control, name: `rows.${index}.angleMmPer100` }),
  };
  const Cells = isStacked ? Column : Row;
  const cellStyle = !isStacked && styles.cell;
  return (
    <Column gap="xs" role="group" aria-label={text.formatRowLabel(index + 1)}>
      {isStacked && <Divider />}
      <Row gap="none">
        <Cells gap="xs" isFlexible>
          {columns.map(({ key, label, unitLabel }) => {
            const { value, onChange, onBlur, ref } = controllers[key].field;
            return key === 'rpmMax' && isUnbounded ? (
              <View key={key} style={[cellStyle, styles.speedLabel]}>
                <Text variant="strong">{index === 0 ? text.allSpeeds : text.higherSpeeds}</Text>
              </View>
            ) : (
              <NumberField
                key={key}
                ref={ref}
                label={text.formatCellLabel(label, unitLabel)}
                isLabelHidden={!isStacked}
                isInvalid={controllers[key].fieldState.invalid}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                style={cellStyle}
              />
            );
          })}
        </Cells>
        <View style={styles.action}>
          {!isUnbounded && (
            <IconButton
              icon={Trash}
              color="textMuted"
              label={text.formatRemoveRow(index + 1)}
              onPress={() => onRemoveRow(index)}
            />
          )}
        </View>
      </Row>
      {columns.map(({ key, label }) => {
        const message = controllers[key].fieldState.error?.message;
        return message ? <FieldError key={key} message={text.formatCellError(label, message)} /> : null;
      })}
    </Column>
  );
}

/** Three columns of inputs. Where large text leaves no room for them, each row's inputs are stacked. */
export function ToleranceTable({ rows, ...rowProps }: ToleranceTableProps): ReactElement {
  const unit = useLengthUnit();
  const [cellTextWidth, setCellTextWidth] = useState(0);
  const columns: TableColumn[] = [
    { key: 'rpmMax', label: text.speed, unitLabel: text.speedUnit },
    { key: 'offsetMm', label: alignmentText.offset, unitLabel: getUnitLabel('length', unit) },
    { key: 'angleMmPer100', label: alignmentText.angularity, unitLabel: getUnitLabel('angularity', unit) },
  ];
  const isStacked = useWindowDimensions().width < FIXED_ROW_WIDTH + columns.length * cellTextWidth;
  return (
    <Column gap={isStacked ? 'xl' : 'xs'}>
      <Text
        aria-hidden
        variant="heading"
        style={styles.measured}
        onLayout={(event) => setCellTextWidth(event.nativeEvent.layout.width)}
      >
        {WIDEST_CELL_TEXT}
      </Text>
      {!isStacked && (
        <Row gap="xs" align="flex-end" style={{ paddingRight: sizes.touchTarget }}>
          {columns.map(({ key, label, unitLabel }) => (
            <View key={key} style={styles.cell}>
              <Text variant="label">{label}</Text>
              <Text variant="caption" color="textMuted">
                {unitLabel}
              </Text>
            </View>
          ))}
        </Row>
      )}
      {rows.map(({ id, isUnbounded }, index) => (
        <TableRow
          key={id}
          {...rowProps}
          columns={columns}
          index={index}
          isUnbounded={isUnbounded}
          isStacked={isStacked}
        />
      ))}
    </Column>
  );
}
