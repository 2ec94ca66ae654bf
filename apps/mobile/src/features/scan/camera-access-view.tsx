import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button, EmptyState, IconTile, Screen, ScreenHeader } from '../../ui';

type CameraAccessViewProps = {
  status: keyof typeof EXPLANATIONS;
  isBusy: boolean;
  onRequestPermission: () => void;
  onOpenGallery: () => void;
};

const EXPLANATIONS = {
  undetermined: {
    icon: Camera,
    title: 'Scan with your camera',
    message: 'Point it at a receipt, and the merchant, total and tax are filled in for you.',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Scanning needs the camera. Allow it in Settings, or choose a photo you already have.',
  },
  granted: {
    icon: CameraOff,
    title: "The camera didn't start",
    message: 'Another app may be using it. You can choose a photo instead.',
  },
};

/** Shown instead of the camera: before the permission request, after a denial, or when the camera fails to start. */
export function CameraAccessView({
  status,
  isBusy,
  onRequestPermission,
  onOpenGallery,
}: CameraAccessViewProps): ReactNode {
  const { icon, title, message } = EXPLANATIONS[status];
  const actions = {
    undetermined: <Button icon={Camera} label="Continue" onPress={onRequestPermission} />,
    denied: <Button icon={Settings} label="Open Settings" onPress={() => void Linking.openSettings()} />,
    granted: null,
  };
  const footer = (
    <>
      {actions[status]}
      <Button
        variant="secondary"
        icon={Images}
        label="Choose from gallery"
        isLoading={isBusy}
        onPress={onOpenGallery}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader exit="close" title="Scan receipt" />} footer={footer}>
      <EmptyState illustration={<IconTile icon={icon} size={72} />} title={title} message={message} />
    </Screen>
  );
}
