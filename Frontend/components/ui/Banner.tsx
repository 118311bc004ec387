import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { STATUS_ICONS, type Tone } from './StatusBadge';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone?: Tone;
  icon?: IconGlyph;
  title?: string;
  message?: string;
  /** Buttons or further content below the text. */
  children?: ReactNode;
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radii.panel } });

export function Banner({ tone = 'accent', icon, title, message, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isAlert = tone === 'warn' || tone === 'fail';
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <Column role={isAlert ? 'alert' : undefined} style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Row gap="md" align="flex-start">
        <Icon glyph={icon ?? (tone === 'accent' ? Info : STATUS_ICONS[tone])} color={tone} />
        <Column gap="none" isFlexible>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text variant={title ? 'caption' : 'body'}>{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}
