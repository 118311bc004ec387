import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { getVideoDuration, type VideoId } from '../../services/guide/videos';
import { videosText } from '../../services/i18n/videos';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import { VideoPoster } from './VideoPoster';

/** Above this text size a title no longer fits beside the poster. */
const MAX_INLINE_FONT_SCALE = 1.4;

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.sm },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.surfaceMuted },
  poster: { borderRadius: radii.control, overflow: 'hidden' },
  inlinePoster: { width: '42%' },
}));

export function VideoCard({ videoId }: { videoId: VideoId }): ReactElement {
  const styles = useStyles();
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const { title, summary } = videosText.videos[videoId];
  const duration = videosText.formatTime(getVideoDuration(videoId));
  return (
    <Pressable
      role="button"
      aria-label={videosText.formatPlay(title)}
      accessibilityHint={`${summary}, ${duration}`}
      onPress={() => router.navigate(`/videos/${videoId}`)}
      style={({ pressed }) => [styles.card, isInline && styles.inlineCard, pressed && styles.pressed]}
    >
      <View style={[styles.poster, isInline && styles.inlinePoster]}>
        <VideoPoster videoId={videoId} />
      </View>
      <Column gap="none" isFlexible={isInline}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
        <Row gap="xs">
          <Icon glyph={Play} color="accent" size={16} />
          <Text variant="label" color="accent">
            {duration}
          </Text>
        </Row>
      </Column>
    </Pressable>
  );
}
