import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFlags } from '../../hooks/useSettings';
import { useStorageQuery } from '../../hooks/useStorageQuery';
import { OPEN_SESSION_STATES } from '../../services/domain';
import { formatDateTime } from '../../services/i18n/dates';
import { flowText } from '../../services/i18n/flow';
import { homeText } from '../../services/i18n/home';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { PanelList } from '../ui/Panel';
import { ErrorState } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { spacing } from '../ui/tokens';

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: 170 },
});

/** The unfinished jobs of the current mode. */
export function ResumableJobs(): ReactNode {
  const { colors } = useTheme();
  const { isDemoMode } = useFlags();
  const query = useStorageQuery(['sessions', 'resumable', isDemoMode], ({ sessionStore }) =>
    sessionStore.listResumableSessions(isDemoMode),
  );
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (!query.data?.length) return null;
  return (
    <PanelList style={{ borderColor: colors.accent, backgroundColor: colors.accentSoft }}>
      {query.data.map(({ session, machineName }) => {
        const step = OPEN_SESSION_STATES.find((state) => state === session.state) ?? 'setup';
        return (
          <Row key={session.id} isWrapping style={styles.row}>
            <Column gap="none" style={styles.text}>
              <Text variant="strong" numberOfLines={2}>
                {machineName}
              </Text>
              <Text
                variant="caption"
                color="textMuted"
              >{`${flowText.step[step]} · ${formatDateTime(session.lastActivityAt)}`}</Text>
            </Column>
            <Button
              label={homeText.resume}
              accessibilityLabel={homeText.formatResumeLabel(machineName)}
              onPress={() => router.navigate(`/alignment/${session.id}`)}
            />
          </Row>
        );
      })}
    </PanelList>
  );
}
