import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLengthUnit } from '../../hooks/useSettings';
import type { ShimChange } from '../../services/domain';
import { getSupportLabel } from '../../services/i18n/alignment';
import { describeShimChange, describeShimOutcome, shimText } from '../../services/i18n/shims';
import { Column } from '../ui/Flex';
import { PanelList } from '../ui/Panel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const styles = StyleSheet.create({ change: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });

interface ShimAdviceProps {
  changes: readonly ShimChange[];
  /** Shows the changes as a record, no longer as an instruction. */
  isMuted?: boolean;
  /** Further rows of the same panel. */
  children?: ReactNode;
}

/** What to take out and put in under each foot. */
export function ShimAdvice({ changes, isMuted, children }: ShimAdviceProps): ReactElement {
  const unit = useLengthUnit();
  const supports = changes.map(({ support }) => support);
  return (
    <PanelList>
      {changes.map((change) => {
        const outcome = isMuted && !change.stackMm ? null : describeShimOutcome(change, unit);
        return (
          <Column key={change.support} accessible testID={`shims-${change.support}`} gap="none" style={styles.change}>
            <Text variant="label" color="textMuted">
              {shimText.formatEachFoot(getSupportLabel(change.support, supports))}
            </Text>
            {describeShimChange(change, unit).map((step) => (
              <Text key={step} variant={isMuted ? 'body' : 'title'} color={isMuted ? 'textMuted' : 'text'}>
                {step}
              </Text>
            ))}
            {outcome ? (
              <Text variant="caption" color="textMuted">
                {outcome}
              </Text>
            ) : null}
          </Column>
        );
      })}
      {children}
    </PanelList>
  );
}
