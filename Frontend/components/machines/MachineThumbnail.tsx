import Cog from 'lucide-react-native/icons/cog';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Machine } from '../../services/domain';
import { machinesText } from '../../services/i18n/machines';
import { MediaImage } from '../media/MediaImage';
import { Icon } from '../ui/Icon';
import { createStyles } from '../ui/theme';
import { radii } from '../ui/tokens';

const useStyles = createStyles(({ colors }) => ({
  frame: { width: 64, height: 48, justifyContent: 'center' },
  placeholder: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
}));

export function MachineThumbnail({ machine }: { machine: Pick<Machine, 'name' | 'photoUri'> }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, !machine.photoUri && styles.placeholder]}>
      {machine.photoUri ? (
        <MediaImage mediaUri={machine.photoUri} label={machinesText.formatPhotoLabel(machine.name)} />
      ) : (
        <Icon glyph={Cog} color="borderStrong" size={26} />
      )}
    </View>
  );
}
