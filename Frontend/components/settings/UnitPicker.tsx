import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useLengthUnit } from '../../hooks/useSettings';
import { type LengthUnit, lengthUnitSchema } from '../../services/domain';
import { settingsText } from '../../services/i18n/settings';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { createStyles, useTheme } from '../ui/theme';
import { fontFamilies, radii, sizes, spacing, typography } from '../ui/tokens';
import { useAction } from '../ui/useAction';

const useStyles = createStyles(({ colors }) => {
  const text = { fontFamily: fontFamilies.regular, fontSize: typography.heading.fontSize, color: colors.text };
  return {
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    box: {
      paddingHorizontal: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.borderStrong,
    },
    picker: { ...text, minHeight: sizes.touchTarget, borderWidth: 0, backgroundColor: colors.surface },
    /** The iOS wheel. */
    wheel: { ...text, height: 2 * sizes.primaryTarget },
    /** A row of the Android menu, which otherwise follows the system theme instead of the app's. */
    item: { color: colors.text, backgroundColor: colors.surface },
  };
});

/** The choice of mm or mil, as one row of a `PanelList`. */
export function UnitPicker(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { settings } = useServices().storage;
  const { runAction } = useAction((lengthUnit: LengthUnit) => settings.updateSettings({ lengthUnit }));
  return (
    <Column gap="xs" style={styles.row}>
      <Text variant="strong">{settingsText.units}</Text>
      <View style={styles.box}>
        <Picker<LengthUnit>
          accessibilityLabel={settingsText.units}
          mode="dropdown"
          dropdownIconColor={colors.textMuted}
          selectedValue={useLengthUnit()}
          onValueChange={(lengthUnit) => runAction(lengthUnit)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {lengthUnitSchema.options.map((unit) => (
            <Picker.Item key={unit} value={unit} label={settingsText.unitChoice[unit]} style={styles.item} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}
