import { screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { failConnection, holdRequest } from '../../../test/fake-api';
import { renderApp, tapControl } from '../../../test/render-app';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null), useCameraPermissions: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

function renderScan(status, { canAskAgain = false, routes = {} } = {}) {
  useCameraPermissions.mockReturnValue([{ status, canAskAgain, granted: status === 'granted' }, jest.fn(), jest.fn()]);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg', width: 300, height: 400 }] });
  return renderApp({ url: '/scan', routes });
}

describe('Scan', () => {
  it("opens the system's settings after a denial", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    await renderScan('denied');

    await tapControl('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the prompt after a denial when the system can ask again', async () => {
    await renderScan('denied', { canAskAgain: true });

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await renderScan('granted');

    await tapControl('Turn torch on');

    expect(CameraView.mock.lastCall[0].enableTorch).toBe(true);
  });

  it('shows the progress of the upload', async () => {
    await renderScan('granted', { routes: { 'POST /extract': holdRequest } });

    await tapControl('Choose from gallery');

    expect(await screen.findByRole('progressbar', { name: 'Upload' })).toBeOnTheScreen();
  });

  it('reports a failed upload', async () => {
    await renderScan('denied', { routes: { 'POST /extract': failConnection } });

    await tapControl('Choose from gallery');

    expect(await screen.findByText("Couldn't upload")).toBeOnTheScreen();
  });
});
