import { AppState } from 'react-native';

import { subscribeToClock } from './clock';

jest.useFakeTimers();

describe('subscribeToClock', () => {
  it('ticks twice a minute', () => {
    const onTick = jest.fn();
    subscribeToClock(onTick);

    jest.advanceTimersByTime(60_000);

    expect(onTick).toHaveBeenCalledTimes(2);
  });

  it('ticks when the app returns to the foreground', () => {
    const onTick = jest.fn();
    subscribeToClock(onTick);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('active');

    expect(onTick).toHaveBeenCalledTimes(1);
  });

  it('stops ticking once unsubscribed', () => {
    const onTick = jest.fn();
    const unsubscribe = subscribeToClock(onTick);

    unsubscribe();
    jest.advanceTimersByTime(60_000);

    expect(onTick).not.toHaveBeenCalled();
  });
});
