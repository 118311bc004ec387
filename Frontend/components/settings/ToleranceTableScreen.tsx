import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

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
import { commonText } from '../../services/i18n/common';
import { toleranceTableText as text } from '../../services/i18n/settings';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useDialog } from '../ui/useDialog';
import { ToleranceTable } from './ToleranceTable';
import { useSaveSettings } from './useSaveSettings';

export function ToleranceTableScreen(): ReactElement {
  const { generateId } = useServices();
  const { tolerances, lengthUnit } = useSettings();
  const { askConfirmation } = useDialog();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: formatToleranceTable(tolerances, lengthUnit),
    resolver: zodResolver(createToleranceTableSchema(lengthUnit)),
    mode: 'onTouched',
  });
  const { fields, insert, remove, replace } = useFieldArray({ control, name: 'rows' });
  const saveSettings = useSaveSettings(formState.isDirty);

  async function saveTable({ rows }: { rows: ToleranceRow[] }): Promise<void> {
    const request = {
      title: text.looserTitle,
      message: text.looserMessage,
      confirmLabel: text.saveAnyway,
      cancelLabel: commonText.keepEditing,
    };
    if (hasLooserLimitAtHigherSpeed(rows) && !(await askConfirmation(request))) return;
    await saveSettings({ tolerances: rows });
  }

  return (
    <Screen
      title={text.title}
      mode="form"
      footer={<Button variant="primary" label={commonText.save} onPress={() => handleSubmit(saveTable)()} />}
    >
      <Text>{text.note}</Text>
      <ToleranceTable control={control} rows={fields} onRemoveRow={remove} />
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
