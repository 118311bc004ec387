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

/** What to take out and put in under each foot. `children` are further rows of the same panel. */
export function ShimAdvice({
  changes,
  children,
}: {
  changes: readonly ShimChange[];
  children?: ReactNode;
}): ReactElement {
  const unit = useLengthUnit();
  const supports = changes.map(({ support }) => support);
  return (
    <PanelList>
      {changes.map((change) => {
        const outcome = describeShimOutcome(change, unit);
        return (
          <Column key={change.support} accessible testID={`shims-${change.support}`} gap="none" style={styles.change}>
            <Text variant="label" color="textMuted">
              {shimText.formatEachFoot(getSupportLabel(change.support, supports))}
            </Text>
            {describeShimChange(change, unit).map((step) => (
              <Text key={step} testID="shim-step" variant="title">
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
