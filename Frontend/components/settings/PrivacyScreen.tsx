import type { ReactElement } from 'react';

import { privacyText } from '../../services/i18n/settings';
import { Column } from '../ui/Flex';
import { Section } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title={privacyText.title}>
      <Column gap="xl">
        {privacyText.sections.map(({ title, body }) => (
          <Section key={title} title={title}>
            <Text>{body}</Text>
          </Section>
        ))}
      </Column>
    </Screen>
  );
}
