import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonText } from '../../services/i18n/common';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { PinnedText } from './Text';
import { sizes, spacing } from './tokens';
import type { Action } from './useAction';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to the previous screen. */
  onBack?: Action;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** `IconButton`s with `color="onHeader"`. */
  actions?: ReactNode;
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.primaryTarget, padding: spacing.xs },
  titles: { paddingHorizontal: spacing.xs },
});

export function ScreenHeader({
  title,
  subtitle,
  onBack = navigateBack,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="none" style={styles.bar}>
      {leading ?? <IconButton icon={ArrowLeft} label={commonText.back} color="onHeader" onPress={onBack} />}
      <Column gap="none" isFlexible style={styles.titles}>
        <PinnedText variant="title" color="onHeader" headingLevel={1} numberOfLines={2}>
          {title}
        </PinnedText>
        {subtitle ? (
          <PinnedText variant="caption" color="onHeaderMuted" numberOfLines={1}>
            {subtitle}
          </PinnedText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}
