import { type ReactElement, useRef } from 'react';

import { useSession } from '../../hooks/useSession';
import { PRE_CHECKS, type PreCheck } from '../../services/domain';
import { commonText } from '../../services/i18n/common';
import { preCheckText, toolsText } from '../../services/i18n/corrections';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigation';
import { PanelList } from '../ui/Panel';
import { Text } from '../ui/Text';
import { LockoutReminder } from './LockoutReminder';
import { ToolList } from './ToolList';
import { ToolScreen } from './ToolScreen';

export function PreChecksScreen(): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { completedPreChecks } = session.correctionLog;
  // Includes the ticks that are still being saved, so that quick taps on several rows all count.
  const requestedRef = useRef(completedPreChecks);

  async function setChecked(check: PreCheck, isChecked: boolean): Promise<void> {
    const previous = requestedRef.current;
    requestedRef.current = PRE_CHECKS.filter((candidate) =>
      candidate === check ? isChecked : previous.includes(candidate),
    );
    try {
      await dispatchEvent({ type: 'correctionDataChanged', log: { completedPreChecks: requestedRef.current } });
    } catch (error) {
      requestedRef.current = previous;
      throw error;
    }
  }

  return (
    <ToolScreen
      title={toolsText.preChecks}
      footer={<Button variant="primary" label={commonText.done} onPress={navigateBack} />}
    >
      <LockoutReminder />
      <Text color="textMuted">{preCheckText.intro}</Text>
      <PanelList>
        {PRE_CHECKS.map((check) => (
          <CheckboxRow
            key={check}
            title={preCheckText.title[check]}
            subtitle={preCheckText.hint[check]}
            isChecked={completedPreChecks.includes(check)}
            onChange={(isChecked) => setChecked(check, isChecked)}
          />
        ))}
      </PanelList>
      <ToolList tools={['softFoot']} />
    </ToolScreen>
  );
}
