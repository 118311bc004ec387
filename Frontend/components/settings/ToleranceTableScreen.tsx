import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { DEFAULT_TOLERANCE_ROWS, type ToleranceRow } from '../../services/domain';
import {
  createBlankToleranceRow,
  createToleranceTableSchema,
  formatToleranceTable,
  hasLooserLimitAtHigherSpeed,
  MAX_TOLERANCE_ROW_COUNT,
} from '../../services/forms/toleranceTableForm';
import { alignmentText } from '../../services/i18n/alignment';
import { commonText } from '../../services/i18n/common';
import { toleranceTableText as text } from '../../services/i18n/settings';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { FormNumberField, FormQuantityField } from '../ui/FormFields';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigation';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useDialog } from '../ui/useDialog';
import { useDiscardGuard } from '../ui/useDiscardGuard';

const styles = StyleSheet.create({ speed: { flex: 1 }, limit: { flexGrow: 1, flexShrink: 1 } });

/** Widths at normal text size, below which the two limit fields wrap. */
const OFFSET_FIELD_WIDTH = 110;
const ANGULARITY_FIELD_WIDTH = 170;

export function ToleranceTableScreen(): ReactElement {
  const { storage, generateId } = useServices();
  const { tolerances, lengthUnit } = useSettings();
  const { askConfirmation } = useDialog();
  const { fontScale } = useWindowDimensions();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: formatToleranceTable(tolerances, lengthUnit),
    resolver: zodResolver(createToleranceTableSchema(lengthUnit)),
    mode: 'onTouched',
  });
  const { fields, insert, remove, replace } = useFieldArray({ control, name: 'rows' });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  async function saveTable({ rows }: { rows: ToleranceRow[] }): Promise<void> {
    const request = {
      title: text.looserTitle,
      message: text.looserMessage,
      confirmLabel: text.saveAnyway,
      cancelLabel: commonText.keepEditing,
    };
    if (hasLooserLimitAtHigherSpeed(rows) && !(await askConfirmation(request))) return;
    await storage.settings.updateSettings({ tolerances: rows });
    releaseGuard();
    navigateBack();
  }

  return (
    <Screen
      title={text.title}
      mode="form"
      footer={<Button variant="primary" label={commonText.save} onPress={() => handleSubmit(saveTable)()} />}
    >
      <Banner title={text.noteTitle} message={text.note} />
      {fields.map(({ id, isUnbounded }, index) => (
        <Panel key={id} role="group" aria-label={text.formatRowLabel(index + 1)}>
          {isUnbounded ? (
            <Text variant="strong">{index === 0 ? text.allSpeeds : text.higherSpeeds}</Text>
          ) : (
            <Row align="flex-end">
              <FormNumberField
                control={control}
                name={`rows.${index}.rpmMax`}
                label={text.speed}
                unitLabel={text.speedUnit}
                keyboardType="number-pad"
                style={styles.speed}
              />
              <IconButton
                icon={Trash}
                color="textMuted"
                label={text.formatRemoveRow(index + 1)}
                onPress={() => remove(index)}
              />
            </Row>
          )}
          <Row isWrapping align="flex-start">
            <FormQuantityField
              control={control}
              name={`rows.${index}.offsetMm`}
              label={alignmentText.offset}
              quantity="length"
              style={[styles.limit, { flexBasis: OFFSET_FIELD_WIDTH * fontScale }]}
            />
            <FormQuantityField
              control={control}
              name={`rows.${index}.angleMmPer100`}
              label={alignmentText.angularity}
              quantity="angularity"
              style={[styles.limit, { flexBasis: ANGULARITY_FIELD_WIDTH * fontScale }]}
            />
          </Row>
        </Panel>
      ))}
      <Row isWrapping>
        <Button
          isFlexible
          icon={Plus}
          label={text.addRow}
          isDisabled={fields.length >= MAX_TOLERANCE_ROW_COUNT}
          onPress={() => insert(fields.length - 1, createBlankToleranceRow(generateId()))}
        />
        <Button
          isFlexible
          icon={RotateCcw}
          label={text.reset}
          onPress={() => replace(formatToleranceTable(DEFAULT_TOLERANCE_ROWS, lengthUnit).rows)}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {text.hint}
      </Text>
    </Screen>
  );
}
