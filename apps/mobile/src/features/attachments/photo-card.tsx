import type { ImagePoint } from '@expense-tracker/domain';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Column,
  Icon,
  PaletteContext,
  RADII,
  Skeleton,
  SPACING,
  Touchable,
  useColors,
  useIsCompactLayout,
} from '../../ui';
import { OutlinedPhoto } from './outlined-photo';
import { calculatePhotoLayout } from './photo-framing';
import { PhotoViewer } from './photo-viewer';
import { type FileReference, useFileUri } from './use-file-uri';

/** `regions` are outlined, most important first. */
type PhotoCardProps = { uri: string; regions?: ImagePoint[][] };
type StoredPhotoCardProps = Omit<PhotoCardProps, 'uri'> & { reference: FileReference };

const BACKDROP_BLUR_RADIUS = 24;

/** On a short screen, the photo leaves space for the first fields below it. */
function useCardHeight(): number {
  return useIsCompactLayout() ? 120 : 186;
}

/** A cropped photo that opens the viewer. */
export function PhotoCard({ uri, regions = [] }: PhotoCardProps): ReactNode {
  const colors = useColors();
  const cardHeight = useCardHeight();
  const [cardWidth, setCardWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { left, top, ...size } = calculatePhotoLayout(aspectRatio, { width: cardWidth, height: cardHeight }, regions);
  return (
    <>
      <Touchable
        aria-label="View photo"
        onPress={() => setIsViewerOpen(true)}
        onLayout={(event) => setCardWidth(event.nativeEvent.layout.width)}
        style={[styles.card, { height: cardHeight, backgroundColor: colors.surfaceMuted }]}
      >
        {/* A dimmed, blurred copy fills the sides of a photo that is narrower than the card. */}
        {left > 0 && (
          <View style={styles.backdrop}>
            <Image
              source={{ uri }}
              alt=""
              blurRadius={BACKDROP_BLUR_RADIUS}
              cachePolicy="memory"
              style={styles.backdropImage}
            />
          </View>
        )}
        <View style={[styles.photo, { left, top }]}>
          <OutlinedPhoto
            uri={uri}
            size={size}
            regions={regions}
            onLoad={({ width, height }) => setAspectRatio(width / height)}
          />
        </View>
        <Column align="center" justify="center" style={styles.expandIcon}>
          <PaletteContext value="dark">
            <Icon icon={Maximize2} size={18} />
          </PaletteContext>
        </Column>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer uri={uri} aspectRatio={aspectRatio} regions={regions} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

export function StoredPhotoCard({ reference, regions }: StoredPhotoCardProps): ReactNode {
  const { data: uri, isError, refetch } = useFileUri(reference, 'photo');
  const cardHeight = useCardHeight();
  if (isError) {
    return (
      <Banner
        tone="neutral"
        icon={ImageOff}
        message="Couldn't load the photo. Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  return uri === undefined ? <Skeleton height={cardHeight} /> : <PhotoCard uri={uri} regions={regions} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, backgroundColor: 'black' },
  backdropImage: { flex: 1, opacity: 0.55 },
  photo: { position: 'absolute' },
  expandIcon: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
});
