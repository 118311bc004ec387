import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { commonText } from '../../services/i18n/common';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { createStyles } from './theme';
import { spacing } from './tokens';

export interface NumberFieldProps extends Omit<TextFieldProps, 'trailing'> {
  unitLabel?: string;
  /** Adds a sign control, because number pads have no minus key. */
  isSigned?: boolean;
  /** Uses a keyboard with a space and a slash, for inch fractions. */
  allowsFractions?: boolean;
}

const MAX_NUMBER_LENGTH = 24;
const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const useStyles = createStyles(({ colors }) => ({
  sign: { borderRightWidth: 1, borderColor: colors.border },
  unit: { flexShrink: 0, maxWidth: '45%', paddingRight: spacing.md },
}));

function toggleSign(text: string): string {
  const magnitude = text.replace(/^\s*[-+−–—]\s*/, '').trim();
  return /^\s*[-−–—]/.test(text) ? magnitude : `-${magnitude}`;
}

/** A numeric input. It holds text; `services/forms` parses it. */
export function NumberField({
  unitLabel,
  isSigned,
  allowsFractions,
  leading,
  ...props
}: NumberFieldProps): ReactElement {
  const styles = useStyles();
  const signControl = (
    <View style={styles.sign}>
      <IconButton
        icon={Diff}
        color="accent"
        label={commonText.formatChangeSign(props.label)}
        onPress={() => props.onChangeText(toggleSign(props.value))}
      />
    </View>
  );
  return (
    <TextField
      keyboardType={allowsFractions ? FRACTION_KEYBOARD : 'decimal-pad'}
      returnKeyType="done"
      autoCorrect={false}
      autoComplete="off"
      maxLength={MAX_NUMBER_LENGTH}
      leading={isSigned ? signControl : leading}
      trailing={
        unitLabel ? (
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {unitLabel}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}
