import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({ number: { flexShrink: 0 } });

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Column role="list" gap="sm">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="md" align="flex-start">
          <Text variant="strong" color="textMuted" style={styles.number}>
            {index + 1}
          </Text>
          <Text>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}
