import { type BarcodeSettings, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { commonText } from '../../services/i18n/common';
import { mediaText } from '../../services/i18n/media';
import { qrText } from '../../services/i18n/qr';
import { normalizeQrValue } from '../../services/storage/textKeys';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createStyles, useTheme } from '../ui/theme';
import { radii, sizes, spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';

interface QrViewfinderProps {
  /** Receives the normalised value, repeatedly while a code is in view. */
  onScan: (qrValue: string) => void;
}

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const RETICLE_PATH = 'M20 32V20H32M68 20H80V32M80 68V80H68M32 80H20V68';

const useStyles = createStyles(({ colors }) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxDialogWidth },
  frame: { aspectRatio: 1, borderRadius: radii.panel, backgroundColor: colors.header, overflow: 'hidden' },
  shortFrame: { aspectRatio: 4 / 3 },
  torch: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.header,
  },
}));

/** The camera preview with its torch, or the reason why there is none. */
export function QrViewfinder({ onScan }: QrViewfinderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const isFocused = useIsFocused();
  const { status, requestAccess } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === 'denied' || status === 'blocked') {
    return (
      <Banner tone="warn" icon={CameraOff} title={qrText.deniedTitle} message={qrText.deniedMessage}>
        {status === 'denied' ? (
          <Button label={qrText.allowCamera} onPress={requestAccess} />
        ) : (
          <Button label={mediaText.openSettings} onPress={() => Linking.openSettings()} />
        )}
      </Banner>
    );
  }
  if (hasFailed) {
    return (
      <Banner tone="warn" icon={CameraOff} title={qrText.failedTitle} message={qrText.failedMessage}>
        <Button label={commonText.retry} onPress={() => setHasFailed(false)} />
      </Banner>
    );
  }
  return (
    <Column gap="sm" style={styles.column}>
      <View style={[styles.frame, isShort && styles.shortFrame]}>
        {status === 'granted' && isFocused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onMountError={() => setHasFailed(true)}
            onBarcodeScanned={({ raw, data }) => {
              // On Android, `data` is a display form that can differ from the encoded text.
              const qrValue = normalizeQrValue(raw ?? data);
              if (qrValue) onScan(qrValue);
            }}
          />
        )}
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path d={RETICLE_PATH} fill="none" stroke={colors.scrim} strokeWidth={2.2} strokeLinecap="square" />
            <Path d={RETICLE_PATH} fill="none" stroke={colors.onHeader} strokeWidth={1.2} strokeLinecap="square" />
          </Svg>
        </View>
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            color={isTorchOn ? 'onHeaderAccent' : 'onHeader'}
            label={isTorchOn ? qrText.torchOff : qrText.torchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Text color="textMuted" align="center">
        {qrText.aimHint}
      </Text>
    </Column>
  );
}
