import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import CloseIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { homeText } from '../../services/i18n/home';
import { useEnterDemo } from '../demo/useEnterDemo';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const styles = StyleSheet.create({ dismiss: { margin: -spacing.md } });

/** The first-run introduction. */
export function Welcome(): ReactElement {
  const { storage } = useServices();
  const enterDemo = useEnterDemo();
  return (
    <Panel>
      <Row gap="lg" justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {homeText.welcomeTitle}
        </Text>
        <View style={styles.dismiss}>
          <IconButton
            icon={CloseIcon}
            color="textMuted"
            label={homeText.dismissWelcome}
            onPress={() => storage.flags.updateFlags({ hasSeenFirstRun: true })}
          />
        </View>
      </Row>
      <Text>{homeText.welcomeMessage}</Text>
      <Text color="textMuted">{homeText.demoOffer}</Text>
      <Button icon={GraduationCap} label={homeText.tryDemo} onPress={enterDemo} />
    </Panel>
  );
}
