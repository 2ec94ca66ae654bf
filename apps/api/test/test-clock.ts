import { DateTime } from 'luxon';
import { onTestFinished, vi } from 'vitest';

/** Holds `Date` at `instant` until the test ends. Timers stay real. */
export function freezeClock(instant = new Date()) {
  vi.setSystemTime(instant);
  onTestFinished(() => vi.useRealTimers());
}

/** Moves `Date` forward by a luxon duration and holds it there. */
export function advanceClock(duration) {
  freezeClock(DateTime.utc().plus(duration).toJSDate());
}
