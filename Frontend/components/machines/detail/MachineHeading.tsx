import type { ReactElement } from 'react';

import type { Machine } from '../../../services/domain';
import { commonText } from '../../../services/i18n/common';
import { describeMachineIdentity } from '../../../services/i18n/machines';
import { Column, Row } from '../../ui/Flex';
import { Badge } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { MachineThumbnail } from '../MachineThumbnail';

export function MachineHeading({ machine }: { machine: Machine }): ReactElement {
  const identity = describeMachineIdentity(machine);
  return (
    <Row gap="md">
      <MachineThumbnail machine={machine} />
      <Column gap="none" isFlexible>
        <Text variant="title" headingLevel={2}>
          {machine.name}
        </Text>
        {identity ? <Text color="textMuted">{identity}</Text> : null}
        {machine.demo && <Badge label={commonText.demo} tone="accent" />}
      </Column>
    </Row>
  );
}
