import { useMutation } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Photo } from '../../device/photo-compressor';
import { PaletteContext, ScreenFrame, ScreenHeader, showToast } from '../../ui';
import { ModelAccessGate } from '../add/model-access-gate';
import { pickPhotos } from '../attachments/pick-photos';
import { usePhotoUploads } from '../attachments/use-photo-uploads';
import { getReviewHref } from '../review/review-route';
import { CameraAccessView } from './camera-access-view';
import { Viewfinder } from './viewfinder';

const MAX_GALLERY_PHOTOS = 10;

function ScanContent(): ReactNode {
  const { scanPhoto } = usePhotoUploads();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const permissionRequest = useMutation({ mutationFn: () => requestPermission() });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  // The user may return from the system's settings with another answer.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  const scan = useMutation({
    async mutationFn(selection: Promise<Photo[]>) {
      const batchIds: string[] = [];
      for (const photo of await selection) {
        batchIds.push(await scanPhoto(photo));
      }
      return batchIds;
    },
    onError: () => showToast('error', "Couldn't use that photo. Try again."),
  });

  function openReview([batchId, ...nextBatchIds]: string[]): void {
    if (batchId !== undefined) {
      router.replace(getReviewHref(batchId, { nextBatchIds }));
    }
  }

  const scanSelection = (selection: Promise<Photo[]>): void => scan.mutate(selection, { onSuccess: openReview });
  const openGallery = (): void => scanSelection(pickPhotos(MAX_GALLERY_PHOTOS));

  if (!permission) {
    return (
      <ScreenFrame>
        <ScreenHeader exit="close" title="Scan receipt" />
      </ScreenFrame>
    );
  }
  if (permission.granted && !hasCameraFailed) {
    return (
      <Viewfinder
        isBusy={scan.isPending}
        onCapture={scanSelection}
        onOpenGallery={openGallery}
        onFailure={() => setHasCameraFailed(true)}
      />
    );
  }
  // Android may ask again after an earlier denial or a one-time grant.
  const canRequest = !permission.granted && permission.canAskAgain && !permissionRequest.isSuccess;
  return (
    <CameraAccessView
      status={canRequest ? 'undetermined' : permission.status}
      isBusy={scan.isPending}
      onRequestPermission={() => permissionRequest.mutate()}
      onOpenGallery={openGallery}
    />
  );
}

export function ScanScreen(): ReactNode {
  return (
    <PaletteContext value="dark">
      <ModelAccessGate
        title="Scan receipt"
        description="Photograph a receipt, and the merchant, total and tax are filled in for you."
      >
        <ScanContent />
      </ModelAccessGate>
    </PaletteContext>
  );
}
