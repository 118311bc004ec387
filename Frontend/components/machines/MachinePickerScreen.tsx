import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useState } from 'react';

import { useMachineList } from '../../hooks/useMachineList';
import { useFlags } from '../../hooks/useSettings';
import { machinesText } from '../../services/i18n/machines';
import { ScenarioList } from '../corrections/ScenarioList';
import { useStartAlignment } from '../flow/useStartAlignment';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MachineList } from './MachineList';

export function MachinePickerScreen(): ReactElement {
  const { isDemoMode } = useFlags();
  const [searchText, setSearchText] = useState('');
  const machines = useMachineList({ searchText, kind: isDemoMode ? 'demo' : 'real', isOutOfToleranceOnly: false });
  const startAlignment = useStartAlignment('replace');
  const hasScenarios = isDemoMode && searchText === '';
  const emptyReason = searchText === '' ? 'noMachines' : 'noSearchMatch';
  return (
    <Screen
      title={machinesText.pickerTitle}
      mode="fixed"
      footer={
        <Row isWrapping>
          <Button
            isFlexible
            icon={ScanQrCode}
            label={machinesText.scan}
            onPress={() => router.navigate('/scan?intent=align')}
          />
          <Button
            isFlexible
            variant="primary"
            icon={Plus}
            label={machinesText.create}
            onPress={() => router.navigate('/machines/new?intent=align')}
          />
        </Row>
      }
    >
      <MachineList
        machines={machines}
        emptyReason={hasScenarios ? null : emptyReason}
        header={
          hasScenarios && (
            <>
              <ScenarioList />
              {Boolean(machines.rows?.length) && (
                <Text variant="heading" headingLevel={2}>
                  {machinesText.demoMachines}
                </Text>
              )}
            </>
          )
        }
        onSearch={setSearchText}
        onSelect={startAlignment}
      />
    </Screen>
  );
}
