import Search from 'lucide-react-native/icons/search';
import CloseIcon from 'lucide-react-native/icons/x';
import { type ReactElement, startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_QR_VALUE_LENGTH } from '../../services/domain';
import { machinesText } from '../../services/i18n/machines';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { spacing } from '../ui/tokens';

const styles = StyleSheet.create({ icon: { paddingLeft: spacing.md } });

/** Holds its own text and reports it in a transition, so that rendering results never delays a keystroke. */
export function MachineSearchField({ onSearch }: { onSearch: (searchText: string) => void }): ReactElement {
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText.trim()));
  }

  return (
    <TextField
      isLabelHidden
      label={machinesText.search}
      placeholder={machinesText.search}
      value={text}
      onChangeText={changeText}
      maxLength={MAX_QR_VALUE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon glyph={Search} color="textMuted" size={20} />
        </View>
      }
      trailing={
        text !== '' && <IconButton icon={CloseIcon} label={machinesText.clearSearch} onPress={() => changeText('')} />
      }
    />
  );
}
