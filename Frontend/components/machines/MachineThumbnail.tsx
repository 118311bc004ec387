import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MOTOR_SIDE } from '../../services/diagram/machineParts';
import { type Diagram, groupShapes } from '../../services/diagram/shapes';
import type { Machine } from '../../services/domain';
import { machinesText } from '../../services/i18n/machines';
import { Drawing } from '../diagram/Drawing';
import { MediaImage } from '../media/MediaImage';
import { createStyles } from '../ui/theme';
import { radii } from '../ui/tokens';

const PLACEHOLDER: Diagram = {
  width: 240,
  height: 180,
  label: '',
  shapes: [groupShapes('translate(-132 89)', MOTOR_SIDE)],
};

const useStyles = createStyles(({ colors }) => ({
  frame: { width: 64, height: 48, justifyContent: 'center' },
  placeholder: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

export function MachineThumbnail({ machine }: { machine: Pick<Machine, 'name' | 'photoUri'> }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, !machine.photoUri && styles.placeholder]}>
      {machine.photoUri ? (
        <MediaImage mediaUri={machine.photoUri} label={machinesText.formatPhotoLabel(machine.name)} />
      ) : (
        <Drawing diagram={PLACEHOLDER} />
      )}
    </View>
  );
}
