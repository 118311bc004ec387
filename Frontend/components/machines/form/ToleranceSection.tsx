import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { MachineFormApi } from '../../../hooks/useMachineForm';
import { useSettings } from '../../../hooks/useSettings';
import { findToleranceRow } from '../../../services/alignment';
import { optionalRpmTextSchema } from '../../../services/forms/toleranceFields';
import { machineFormText } from '../../../services/i18n/machines';
import { describeToleranceLimit } from '../../../services/report/verdict';
import { Column } from '../../ui/Flex';
import { FormQuantityField } from '../../ui/FormFields';
import { SwitchRow } from '../../ui/ListRow';
import { PanelList, Section } from '../../ui/Panel';
import { spacing } from '../../ui/tokens';

const styles = StyleSheet.create({ limits: { padding: spacing.lg } });

export function ToleranceSection({ control }: Pick<MachineFormApi, 'control'>): ReactElement {
  const { tolerances, lengthUnit } = useSettings();
  const { field } = useController({
    control,
    name: 'toleranceOverride.isEnabled',
    rules: { deps: ['toleranceOverride.offsetMm', 'toleranceOverride.angleMmPer100'] },
  });
  const rpm = optionalRpmTextSchema.safeParse(useWatch({ control, name: 'rpm' })).data ?? null;
  const tableRow = findToleranceRow(tolerances, rpm);
  const tableHint = machineFormText.formatTableTolerance(
    describeToleranceLimit('vOffsetMm', tableRow, lengthUnit),
    describeToleranceLimit('vAngle', tableRow, lengthUnit),
  );
  return (
    <Section title={machineFormText.field.toleranceOverride}>
      <PanelList>
        <SwitchRow
          title={machineFormText.ownTolerance}
          subtitle={field.value ? machineFormText.ownToleranceHint : tableHint}
          isChecked={field.value}
          onChange={field.onChange}
        />
        {field.value && (
          <Column style={styles.limits}>
            <FormQuantityField
              control={control}
              name="toleranceOverride.offsetMm"
              quantity="length"
              label={machineFormText.offsetLimit}
            />
            <FormQuantityField
              control={control}
              name="toleranceOverride.angleMmPer100"
              quantity="angularity"
              label={machineFormText.angularityLimit}
            />
          </Column>
        )}
      </PanelList>
    </Section>
  );
}
