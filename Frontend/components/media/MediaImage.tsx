import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useServices';
import type { ImageKind } from '../../services/device/images';
import { mediaText } from '../../services/i18n/media';
import { PHOTO_ASPECT } from '../../services/media/imageGeometry';
import { Icon } from '../ui/Icon';
import { createStyles } from '../ui/theme';
import { lightTheme, radii, spacing } from '../ui/tokens';

interface MediaImageProps {
  mediaUri: string;
  /** Text alternative for assistive technology. */
  label: string;
  kind?: ImageKind;
  style?: StyleProp<ViewStyle>;
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control, overflow: 'hidden' },
  photo: { aspectRatio: PHOTO_ASPECT.width / PHOTO_ASPECT.height, backgroundColor: colors.surfaceMuted },
  // A logo is made for white paper, so it gets that background in both themes.
  logo: {
    height: 96,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: lightTheme.colors.surface,
  },
  logoImage: { width: '100%', height: '100%' },
}));

/** Shows a stored image as wide as its parent. */
export function MediaImage({ mediaUri, label, kind = 'photo', style }: MediaImageProps): ReactElement {
  const styles = useStyles();
  const { media } = useServices().storage;
  const { data: uri, isError } = useQuery({ queryKey: ['media', mediaUri], queryFn: () => media.resolveUri(mediaUri) });
  const isMissing = isError || uri === null;
  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? mediaText.missing : label}
      style={[styles.frame, styles[kind], style]}
    >
      {isMissing && <Icon glyph={ImageOff} color="borderStrong" />}
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          resizeMode={kind === 'logo' ? 'contain' : 'cover'}
          style={kind === 'logo' ? styles.logoImage : StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
