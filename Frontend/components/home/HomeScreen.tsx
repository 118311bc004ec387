import { router } from 'expo-router';
import Factory from 'lucide-react-native/icons/factory';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SquarePlay from 'lucide-react-native/icons/square-play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInterruptedPickRecovery } from '../../hooks/useInterruptedPickRecovery';
import { useFlags, useSettings } from '../../hooks/useSettings';
import { createBrandMark } from '../../services/diagram/brandMark';
import { createMachineDiagram } from '../../services/diagram/distanceDiagram';
import { DARK_PALETTE } from '../../services/diagram/palette';
import { commonText } from '../../services/i18n/common';
import { homeText } from '../../services/i18n/home';
import { useEnterDemo } from '../demo/useEnterDemo';
import { Drawing } from '../diagram/Drawing';
import { DefaultInstrumentRow } from '../dials/DefaultInstrumentRow';
import { InstrumentChoice } from '../dials/InstrumentChoice';
import { KitStatusRow } from '../kit/KitStatusRow';
import { Button } from '../ui/Button';
import { Grid } from '../ui/Grid';
import { IconButton } from '../ui/IconButton';
import { Panel, PanelList, Section } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';
import { HomeTile } from './HomeTile';
import { ResumableJobs } from './ResumableJobs';
import { Welcome } from './Welcome';

const BRAND_MARK = createBrandMark('onHeader', 'onHeaderAccent');

const styles = StyleSheet.create({
  mark: { width: 40, marginLeft: spacing.md, marginRight: spacing.sm },
  hero: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});

export function HomeScreen(): ReactElement {
  const { hasSeenFirstRun, isDemoMode } = useFlags();
  const { instrument } = useSettings();
  const { isTwoPane, isShort, isTablet } = useLayout();
  const enterDemo = useEnterDemo();
  useInterruptedPickRecovery();
  const machineDiagram = createMachineDiagram(instrument);
  const showsInstrumentList = isTwoPane && !hasSeenFirstRun;
  const usesKit = instrument === 'laser' && !isDemoMode;
  return (
    <Screen
      title={commonText.appName}
      subtitle={homeText.tagline}
      leading={
        <View aria-hidden style={styles.mark}>
          <Drawing diagram={BRAND_MARK} />
        </View>
      }
      actions={
        <IconButton
          icon={SettingsIcon}
          color="onHeader"
          label={homeText.settings}
          onPress={() => router.navigate('/settings')}
        />
      }
      headerContent={
        !isTwoPane &&
        !isShort && (
          <View style={styles.hero}>
            <Drawing diagram={machineDiagram} palette={DARK_PALETTE} maxHeight={isTablet ? 200 : 116} />
          </View>
        )
      }
      aside={
        <>
          {isTwoPane && (
            <Panel isFilling>
              <Drawing diagram={machineDiagram} />
            </Panel>
          )}
          {!hasSeenFirstRun && <Welcome />}
        </>
      }
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={homeText.newAlignment}
          onPress={() => router.navigate('/machines/pick')}
        />
      }
    >
      <ResumableJobs />
      {showsInstrumentList && (
        <Section title={homeText.instrumentQuestion}>
          <InstrumentChoice />
        </Section>
      )}
      {(!showsInstrumentList || usesKit) && (
        <PanelList>
          {!showsInstrumentList && <DefaultInstrumentRow />}
          {usesKit && <KitStatusRow />}
        </PanelList>
      )}
      <Grid>
        <HomeTile icon={Factory} label={homeText.library} onPress={() => router.navigate('/machines')} />
        <HomeTile icon={ScanQrCode} label={homeText.scan} onPress={() => router.navigate('/scan')} />
        <HomeTile icon={SquarePlay} label={homeText.videos} onPress={() => router.navigate('/videos')} />
        <HomeTile icon={GraduationCap} label={isDemoMode ? homeText.scenarios : homeText.demo} onPress={enterDemo} />
      </Grid>
    </Screen>
  );
}
