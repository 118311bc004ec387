import { router } from 'expo-router';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactElement } from 'react';

import { VIDEO_IDS } from '../../services/guide/videos';
import { guideText } from '../../services/i18n/guide';
import { videosText } from '../../services/i18n/videos';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { VideoCard } from './VideoCard';

export function VideosScreen(): ReactElement {
  return (
    <Screen title={videosText.title}>
      <PanelList>
        {VIDEO_IDS.map((videoId) => (
          <VideoCard key={videoId} videoId={videoId} />
        ))}
      </PanelList>
      <PanelList>
        <ListRow
          icon={Rotate3d}
          title={guideText.title}
          subtitle={guideText.subtitle}
          onPress={() => router.navigate('/guide')}
        />
      </PanelList>
      <Text variant="caption" color="textMuted">
        {videosText.offlineNote}
      </Text>
    </Screen>
  );
}
