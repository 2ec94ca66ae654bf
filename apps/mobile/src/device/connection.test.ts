import { addNetworkStateListener } from 'expo-network';

import { subscribeToConnectionChanges } from './connection';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

describe('subscribeToConnectionChanges', () => {
  it.each([
    ['ignores a repeated state', { ...WIFI }, 1],
    ['reports another type of connection', { ...WIFI, type: 'CELLULAR' }, 2],
  ])('%s', (_, secondState, expectedCount) => {
    const onChange = jest.fn();
    subscribeToConnectionChanges(onChange);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState(WIFI);
    emitState(secondState);

    expect(onChange).toHaveBeenCalledTimes(expectedCount);
  });
});
