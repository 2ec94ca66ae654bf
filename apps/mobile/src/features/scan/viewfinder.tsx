import { CameraView } from 'expo-camera';
import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Photo } from '../../device/photo-compressor';
import {
  Column,
  IconButton,
  playSelectionHaptic,
  RADII,
  Row,
  ScreenFrame,
  ScreenHeader,
  SIZES,
  SPACING,
  Text,
  Touchable,
  useBottomPadding,
  useColors,
} from '../../ui';

type ViewfinderProps = {
  isBusy: boolean;
  onCapture: (selection: Promise<Photo[]>) => void;
  onOpenGallery: () => void;
  onFailure: () => void;
};

const GUIDE_CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function Viewfinder({ isBusy, onCapture, onOpenGallery, onFailure }: ViewfinderProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function capturePhoto(): Promise<Photo[]> {
    playSelectionHaptic();
    const photo = await cameraRef.current?.takePictureAsync({ quality: 0.95 });
    return photo ? [photo] : [];
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? Zap : ZapOff}
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      isActive={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <ScreenFrame>
      <ScreenHeader exit="close" title="Scan receipt" action={torchButton} />
      <Column
        isFlexible
        align="center"
        justify="flex-end"
        style={[styles.preview, { backgroundColor: colors.surface }]}
      >
        <CameraView
          ref={cameraRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.guide}>
          {GUIDE_CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner, { borderColor: colors.accent }]} />
          ))}
        </View>
        <View style={styles.hint}>
          <Text variant="label" align="center">
            Fit the whole receipt in the frame
          </Text>
        </View>
      </Column>
      <Row justify="space-evenly" style={[styles.controls, { paddingBottom }]}>
        <IconButton icon={Images} label="Choose from gallery" isDisabled={isBusy} onPress={onOpenGallery} />
        <Touchable
          aria-label="Take photo"
          disabled={!isCameraReady || isBusy}
          onPress={() => onCapture(capturePhoto())}
          style={styles.shutterRing}
        >
          <Column isFlexible justify="center" style={styles.shutter}>
            {isBusy && <ActivityIndicator color="black" />}
          </Column>
        </Touchable>
        <View style={{ width: SIZES.touchTarget }} />
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  preview: { marginHorizontal: SPACING.margin, padding: SPACING.margin, borderRadius: 28, overflow: 'hidden' },
  guide: { position: 'absolute', top: 32, right: 26, bottom: 76, left: 26 },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: 20,
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
  controls: { paddingTop: SPACING.section },
  shutterRing: {
    width: 80,
    height: 80,
    padding: SPACING.tight,
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: RADII.pill,
  },
  shutter: { borderRadius: RADII.pill, backgroundColor: 'white' },
});
