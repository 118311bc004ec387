import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Machine } from '../../../services/domain';
import { machinesText } from '../../../services/i18n/machines';
import { useStartAlignment } from '../../flow/useStartAlignment';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Flex';

const styles = StyleSheet.create({ primary: { flexGrow: 6 } });

export function MachineActions({ machine }: { machine: Machine }): ReactElement {
  const startAlignment = useStartAlignment('push');
  return (
    <Row isWrapping>
      <Button
        isFlexible
        icon={Pencil}
        label={machinesText.edit}
        onPress={() => router.navigate(`/machines/${machine.id}/edit`)}
      />
      <Button
        variant="primary"
        label={machinesText.startAlignment}
        style={styles.primary}
        onPress={() => startAlignment(machine)}
      />
    </Row>
  );
}
