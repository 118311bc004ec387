import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, sizes } from './tokens';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control or text beside it carries the label. */
export const Icon = memo(function IconView({
  glyph: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
