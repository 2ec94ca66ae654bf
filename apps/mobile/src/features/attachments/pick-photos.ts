import * as ImagePicker from 'expo-image-picker';

import type { Photo } from '../../device/photo-compressor';
import { showToast } from '../../ui';

// The server cannot read HEIC. The compatible representation on iOS, and a quality below 1 on Android, give JPEG.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  quality: 0.95,
};

async function readSelection(selection: Promise<ImagePicker.ImagePickerResult>): Promise<Photo[]> {
  try {
    const { assets } = await selection;
    return assets ?? [];
  } catch {
    showToast('error', "Couldn't open that photo. Try another.");
    return [];
  }
}

/** Opens the system's photo picker, which needs no permission. Returns no photo when the user cancels. */
export function pickPhotos(selectionLimit: number): Promise<Photo[]> {
  return readSelection(
    ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    }),
  );
}

/** Opens the system's camera. Returns no photo when the user cancels or denies access. */
export async function takePhoto(): Promise<Photo[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    showToast('error', 'Allow camera access in Settings, or choose from the gallery.');
    return [];
  }
  return readSelection(ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}
