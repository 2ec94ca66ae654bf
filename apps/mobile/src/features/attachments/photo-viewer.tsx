import type { ImagePoint } from '@expense-tracker/domain';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { PaletteContext, ScreenHeader } from '../../ui';
import { OutlinedPhoto } from './outlined-photo';

type PhotoViewerProps = { uri: string; aspectRatio: number; regions: ImagePoint[][]; onClose: () => void };

/** Shows a photo full screen, with pinch and double-tap zoom. */
export function PhotoViewer({ uri, aspectRatio, regions, onClose }: PhotoViewerProps): ReactNode {
  const size = fitContainer(aspectRatio, useWindowDimensions());
  const { top } = useSafeAreaInsets();
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal has its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <ResumableZoom extendGestures>
          <OutlinedPhoto uri={uri} size={size} regions={regions} />
        </ResumableZoom>
        <View style={[styles.header, { top }]}>
          <PaletteContext value="dark">
            <ScreenHeader exit="close" onExit={onClose} />
          </PaletteContext>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  header: { position: 'absolute', left: 0 },
});
