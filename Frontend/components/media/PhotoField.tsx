import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import {
  type ImageKind,
  type ImageSource,
  type PickFailure,
  pickImage,
  type PickOutcome,
  recoverPendingImage,
} from '../../services/device/images';
import { mediaText } from '../../services/i18n/media';
import { claimInterruptedPick, trackPick } from '../../services/media/interruptedPick';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import type { Action } from '../ui/useAction';
import { useDialog } from '../ui/useDialog';
import { MediaImage } from './MediaImage';

interface PhotoFieldProps {
  label: string;
  mediaUri: string | null;
  /** Receives a stored image. A record or draft must then refer to it, or it is collected. */
  onChange: Action<[mediaUri: string | null]>;
  /** The route that shows this field. It is reopened if Android ends the app while the picker is open. */
  returnHref: string;
  /** Awaited before the picker opens, to persist unsaved input. */
  onBeforePick?: Action;
  kind?: ImageKind;
}

const useStyles = createStyles(({ colors }) => ({
  remove: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export function PhotoField({
  label,
  mediaUri,
  onChange,
  returnHref,
  onBeforePick,
  kind = 'photo',
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { drafts, media, files } = useServices().storage;
  const { showError } = useDialog();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  // The user can edit other fields while an image is encoded, which makes an earlier `onChange` stale.
  const onChangeRef = useRef(onChange);
  useEffect(() => {
    onChangeRef.current = onChange;
  });

  async function applyOutcome(outcome: PickOutcome): Promise<void> {
    setFailure(outcome.status === 'failed' ? outcome.failure : null);
    // The picker's copy still has its location data. If it cannot be deleted now, the next pick deletes it.
    await Promise.allSettled([files.clearCaches('images')]);
    if (outcome.status !== 'picked') return;
    const storedUri = await media.add(outcome.bytes, outcome.extension);
    await onChangeRef.current(storedUri);
  }

  async function openPicker(source: ImageSource): Promise<void> {
    await onBeforePick?.();
    await applyOutcome(await trackPick(drafts, returnHref, () => pickImage(source, kind)));
  }

  const recoverPick = useEffectEvent(() => recoverPendingImage(kind).then(applyOutcome));
  useEffect(() => {
    claimInterruptedPick(drafts, returnHref)
      .then((isInterrupted) => (isInterrupted ? recoverPick() : undefined))
      .catch(showError);
  }, [drafts, returnHref, showError]);

  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {mediaUri !== null && (
        <View>
          <MediaImage mediaUri={mediaUri} label={label} kind={kind} />
          <View style={styles.remove}>
            <IconButton icon={Trash} label={mediaText.remove[kind]} onPress={() => onChange(null)} />
          </View>
        </View>
      )}
      <Row isWrapping>
        {kind === 'photo' && (
          <Button isFlexible icon={Camera} label={mediaText.takePhoto} onPress={() => openPicker('camera')} />
        )}
        <Button isFlexible icon={Images} label={mediaText.choose[kind]} onPress={() => openPicker('gallery')} />
      </Row>
      {failure && (
        <Banner tone="warn" {...mediaText.failure[failure]}>
          {failure === 'cameraDenied' && (
            <Button label={mediaText.openSettings} onPress={() => Linking.openSettings()} />
          )}
        </Banner>
      )}
    </Column>
  );
}
